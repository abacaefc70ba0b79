import { StyleSheet, View } from 'react-native';

import { RETURN_LETTERS } from '@/features/mixer/channels';
import { selectTracks } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { sizes, spacing } from '@polyrow/theme';
import { AppText, SegmentedControl, Select, Switch, TileButton, type IconName } from '@polyrow/ui';

import type { RecorderSettings } from '../create-recorder';
import { isInputSource, type RecordingSource } from '../recording-source';

const RETURN_OPTIONS = ([0, 1] as const).map((value) => ({
  value,
  label: `Return ${RETURN_LETTERS[value]}`,
}));

interface SourcePickerProps {
  settings: RecorderSettings;
  isInputDenied: boolean;
  /** True during a recording. */
  isLocked: boolean;
  onChange: (settings: RecorderSettings) => void;
}

export function SourcePicker({ settings, isInputDenied, isLocked, onChange }: SourcePickerProps) {
  const tracks = useAppSelector(selectTracks);
  const currentTrackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const { source, isBarAligned } = settings;
  const changeSource = (nextSource: RecordingSource) =>
    onChange({ ...settings, source: nextSource });

  const tiles: { label: string; icon: IconName; source: RecordingSource }[] = [
    {
      label: 'Mic',
      icon: isInputDenied ? 'mic-off-outline' : 'mic-outline',
      source: { kind: 'microphone' },
    },
    { label: 'Interface', icon: 'hardware-chip-outline', source: { kind: 'interface' } },
    {
      label: 'Track',
      icon: 'reorder-four-outline',
      source: { kind: 'track', trackId: currentTrackId },
    },
    {
      label: 'Return',
      icon: 'return-down-back-outline',
      source: { kind: 'return', returnIndex: 0 },
    },
    { label: 'Master', icon: 'volume-high-outline', source: { kind: 'master' } },
  ];

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Source" style={styles.tiles}>
        {tiles.map((tile) => {
          const isSelected = tile.source.kind === source.kind;
          const isDenied = isInputDenied && isInputSource(tile.source);
          return (
            <TileButton
              key={tile.label}
              role="radio"
              aria-checked={isSelected}
              label={tile.label}
              icon={tile.icon}
              variant={isDenied ? 'locked' : 'normal'}
              isSelected={isSelected}
              isDisabled={isDenied || (isLocked && !isSelected)}
              onPress={() => isSelected || changeSource(tile.source)}
              style={styles.tile}
            />
          );
        })}
      </View>
      {!isInputSource(source) && (
        <View style={styles.options}>
          {source.kind === 'track' && (
            <Select
              label="Track"
              options={tracks.map(({ id, name }) => ({ value: id, label: name }))}
              value={source.trackId}
              isDisabled={isLocked}
              onChange={(trackId) => changeSource({ kind: 'track', trackId })}
              style={styles.choice}
            />
          )}
          {source.kind === 'return' && (
            <SegmentedControl
              label="Return"
              options={RETURN_OPTIONS}
              value={source.returnIndex}
              isDisabled={isLocked}
              onChange={(returnIndex) => changeSource({ kind: 'return', returnIndex })}
              style={styles.choice}
            />
          )}
          <AppText
            variant="labelMedium"
            tone="muted"
            isDense
            style={[styles.switchLabel, source.kind === 'master' && styles.choice]}
          >
            {source.kind === 'master' ? 'Start and stop on the bar' : 'On the bar'}
          </AppText>
          <Switch
            label="Start and stop on the bar"
            value={isBarAligned}
            isDisabled={isLocked}
            onChange={(value) => onChange({ ...settings, isBarAligned: value })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  tiles: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1 },
  options: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  choice: { flex: 1 },
  switchLabel: { marginLeft: spacing.xxs },
});
