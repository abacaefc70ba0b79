import { dequal } from 'dequal/lite';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { getChannel } from '@polyrow/project';
import { colors, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, Card, HorizontalFader, LevelMeter, PressableBase } from '@polyrow/ui';

import { BUS_CHANNELS, describeBus, type BusRef } from '../../channels';
import { getEffectName } from '../../effect-labels';
import { formatVolume, getFaderProps } from '../../fader-law';

interface BusRowProps {
  selectedBus: BusRef | null;
  onSelect: (bus: BusRef) => void;
}

function BusStrip({ bus, selectedBus, onSelect }: BusRowProps & { bus: BusRef }) {
  const { applyEdit, gestureProps } = useProjectEditor();
  const { status } = usePlaybackStatus();
  const { fx, volumeDb } = useAppSelector((state) => getChannel(selectProject(state), bus));
  const peaks = useDerivedValue<readonly number[]>(() =>
    bus.kind === 'master' ? status.get().masterPeak : status.get().returnPeaks[bus.returnIndex],
  );
  const { name, color } = describeBus(bus);
  const isSelected = dequal(bus, selectedBus);
  const effectNames = fx.map((slot) => getEffectName(slot, 'shortName')).join(' · ');

  function changeVolume(nextVolumeDb: number) {
    applyEdit(`${name} volume`, (project) => {
      getChannel(project, bus).volumeDb = nextVolumeDb;
    });
  }

  return (
    <Card
      style={[
        styles.bus,
        bus.kind === 'master' && styles.master,
        isSelected && { borderColor: color, backgroundColor: withOpacity(color, 0.1) },
      ]}
    >
      <PressableBase
        aria-label={`${name} channel`}
        aria-selected={isSelected}
        haptic="selection"
        hasPressScale={false}
        onPress={() => onSelect(bus)}
        style={styles.header}
      >
        <View style={styles.titleRow}>
          <AppText variant="captionStrong" isDense style={styles.name}>
            {name}
          </AppText>
          <AppText variant="rowNumber" isDense>
            {formatVolume(volumeDb)}
          </AppText>
        </View>
        <AppText variant="small" tone={effectNames ? 'muted' : 'subtle'} isDense>
          {effectNames || 'No effects'}
        </AppText>
      </PressableBase>
      <HorizontalFader
        {...gestureProps}
        {...getFaderProps(volumeDb, changeVolume)}
        label={`${name} volume`}
        meter={<LevelMeter peaks={peaks} orientation="horizontal" />}
        style={styles.fader}
      />
    </Card>
  );
}

/** The two returns and the master. */
export function BusRow(props: BusRowProps) {
  return (
    <View style={styles.row}>
      {BUS_CHANNELS.map((bus) => (
        <BusStrip key={describeBus(bus).name} bus={bus} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  bus: { flex: 1, paddingHorizontal: spacing.sm },
  master: { flex: 1.25, borderColor: colors.outlineStrong },
  header: { minHeight: sizes.touchTarget, gap: spacing.xxs, paddingTop: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flex: 1 },
  // The fader's touch target overlaps the empty space under the header's text.
  fader: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
