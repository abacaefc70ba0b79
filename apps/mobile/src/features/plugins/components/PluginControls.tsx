import { StyleSheet, View } from 'react-native';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  getEffectParameterPath,
  getInstrumentParameterPath,
  type PluginParameter,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  LabelButton,
  SectionLabel,
  useDenseTextScale,
  useLayoutClass,
  useMeasuredSize,
} from '@polyrow/ui';

import { loadPluginParameters } from '../plugin-commands';
import type { PluginEntry } from '../selectors';
import { SearchableList } from './SearchableList';

const PAGE_SIZES = { compact: 24, short: 24, wide: 42 };
const MIN_COLUMN_COUNT = 3;
const LABEL_CHARACTER_WIDTH = 6.5;
const MIN_COLUMN_WIDTH = 80;
const MAX_COLUMN_WIDTH = 108;

/** Makers name parameters for a desktop, so long labels get wider columns. */
function getColumnCount(parameters: PluginParameter[], width: number): number {
  const labelWidth =
    Math.max(...parameters.map(({ label }) => label.length)) * LABEL_CHARACTER_WIDTH;
  const columnWidth = Math.min(Math.max(labelWidth, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
  return Math.min(Math.max(Math.floor(width / columnWidth), MIN_COLUMN_COUNT), parameters.length);
}

interface PluginControlsProps {
  entry: PluginEntry;
}

/** A knob for each of the plug-in's parameters. */
export function PluginControls({ entry }: PluginControlsProps) {
  const { plugin, channel, slot } = entry;
  const dispatch = useAppDispatch();
  const { color } = useChannel(channel);
  const pageSize = PAGE_SIZES[useLayoutClass()];
  const textScale = useDenseTextScale();
  const [{ width }, handleLayout] = useMeasuredSize();
  // The lane of an effect on a return or the master goes to the selected track.
  const trackId = useAppSelector((state) =>
    channel.kind === 'track' ? channel.trackId : selectCurrentTrack(state).id,
  );
  const { parameters } = plugin;

  return (
    <View onLayout={handleLayout} style={styles.section}>
      <SectionLabel title="Controls" detail={parameters?.length ? 'Hold to automate' : undefined} />
      {parameters === undefined && (
        <LabelButton
          label="Show its controls"
          variant="secondary"
          isDisabled={entry.status !== 'ready'}
          onPress={() => void dispatch(loadPluginParameters(entry))}
        />
      )}
      {parameters?.length === 0 && (
        <AppText variant="detail" tone="muted">
          This plug-in offers none to automate. Edit it in its own view.
        </AppText>
      )}
      {parameters !== undefined && parameters.length > 0 && (
        <SearchableList
          items={parameters}
          pageSize={pageSize}
          searchLabel="Search controls"
          getText={({ label }) => label}
          renderItems={(shownParameters) => (
            <KnobGrid columnCount={getColumnCount(parameters, width / textScale)}>
              {shownParameters.map(({ id }) => (
                <ParameterKnob
                  key={id}
                  trackId={trackId}
                  path={slot ? getEffectParameterPath(slot.id, id) : getInstrumentParameterPath(id)}
                  color={color}
                />
              ))}
            </KnobGrid>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
