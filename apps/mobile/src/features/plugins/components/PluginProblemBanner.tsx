import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { selectCurrentTab } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { AppText, ModalSheet, NoticeBanner } from '@polyrow/ui';

import { describeProblem } from '../describe-problem';
import { useOpenPluginBrowser } from '../hooks/useOpenPluginBrowser';
import { usePluginMonitor } from '../hooks/usePluginMonitor';
import { problemsDismissed } from '../plugins-slice';
import {
  isPlaceholder,
  selectActivePlaceholders,
  selectCurrentPluginEntry,
  selectHasPlugins,
  type PlaceholderEntry,
} from '../selectors';
import { PlaceholderCard } from './PlaceholderCard';

function getProblemKey({ instanceId, status }: PlaceholderEntry): string {
  return `${instanceId}:${status}`;
}

/** False when the user has closed it, or the Sound tab shows a placeholder's own banner. */
function selectIsBannerShown(state: RootState): boolean {
  const soundEntry = selectCurrentTab(state) === 'sound' && selectCurrentPluginEntry(state);
  if (soundEntry && isPlaceholder(soundEntry)) return false;
  return selectActivePlaceholders(state).some(
    (entry) => !state.plugins.dismissedProblemKeys.includes(getProblemKey(entry)),
  );
}

interface PluginProblemBannerProps {
  /** Pages show the placeholders that concern them. */
  isPageOpen: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Watches the open project's plug-ins, and reports those that have become placeholders. */
export function PluginProblemBanner(props: PluginProblemBannerProps) {
  usePluginMonitor(useAppSelector(selectHasPlugins));
  const entries = useAppSelector(selectActivePlaceholders, shallowEqual);
  const [firstEntry] = entries;
  return firstEntry ? <ProblemNotice {...props} entries={entries} firstEntry={firstEntry} /> : null;
}

interface ProblemNoticeProps extends PluginProblemBannerProps {
  entries: PlaceholderEntry[];
  firstEntry: PlaceholderEntry;
}

function ProblemNotice({ entries, firstEntry, isPageOpen, style }: ProblemNoticeProps) {
  const dispatch = useAppDispatch();
  const openBrowser = useOpenPluginBrowser();
  const isShown = useAppSelector(selectIsBannerShown) && !isPageOpen;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const channelName = useChannel(firstEntry.channel).name;
  const { title } = describeProblem(firstEntry, channelName);
  const otherCount = entries.length - 1;

  return (
    <>
      {isShown && (
        <NoticeBanner
          title={title}
          detail={`${firstEntry.plugin.name} on ${channelName}${otherCount > 0 ? `, and ${otherCount} more` : ''}`}
          action={{ label: 'Fix', onPress: () => setIsSheetOpen(true) }}
          onDismiss={() => dispatch(problemsDismissed(entries.map(getProblemKey)))}
          style={style}
        />
      )}
      <ModalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Silent plug-ins"
      >
        <AppText variant="detail" tone="muted">
          Bypass skips an effect, or plays an instrument’s notes on a built-in synth. The plug-in’s
          settings stay in the project.
        </AppText>
        {entries.map((entry, index) => (
          <PlaceholderCard
            key={index}
            entry={entry}
            isInList
            onReplace={() => {
              setIsSheetOpen(false);
              openBrowser(entry);
            }}
          />
        ))}
      </ModalSheet>
    </>
  );
}
