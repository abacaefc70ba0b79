import { StyleSheet, View } from 'react-native';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { Badge, Card, LabelButton, ListItem, NoticeBanner } from '@polyrow/ui';

import { describeProblem } from '../describe-problem';
import { restartPlaceholders } from '../host-commands';
import { togglePluginBypass } from '../plugin-commands';
import type { PlaceholderEntry } from '../selectors';

interface PlaceholderCardProps {
  entry: PlaceholderEntry;
  /** Omitted, with the other actions, where the replacements are already listed. */
  onReplace?: () => void;
  /** Names the channel in the card, for a list of several placeholders, instead of a banner. */
  isInList?: boolean;
}

/** Stands for a plug-in that is missing or does not work. */
export function PlaceholderCard({ entry, onReplace, isInList = false }: PlaceholderCardProps) {
  const { plugin, channel, isBypassed, status } = entry;
  const dispatch = useAppDispatch();
  const channelName = useChannel(channel).name;
  const { badge, title, detail } = describeProblem(entry, channelName);
  const actions = [
    status !== 'missing' && { label: 'Restart', onPress: () => dispatch(restartPlaceholders()) },
    {
      label: isBypassed ? 'Turn on' : 'Bypass',
      onPress: () => dispatch(togglePluginBypass(entry)),
    },
    onReplace !== undefined && { label: 'Replace', onPress: onReplace },
  ].filter((action) => action !== false);

  return (
    <>
      {!isInList && (
        <NoticeBanner tone={isBypassed ? 'info' : 'warning'} title={title} detail={detail} />
      )}
      <Card variant="dashed">
        <ListItem
          icon="extension-puzzle-outline"
          title={plugin.name}
          subtitle={isInList ? `On ${channelName}` : 'Its settings stay in the project'}
          trailing={<Badge label={badge} tone="warning" />}
        />
        {onReplace !== undefined && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }, index) => (
              <LabelButton
                key={label}
                label={label}
                accessibilityLabel={`${label} ${plugin.name}`}
                variant={index === 0 ? 'tonal' : 'secondary'}
                onPress={onPress}
                style={styles.action}
              />
            ))}
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  action: { flexGrow: 1, flexBasis: 92 },
});
