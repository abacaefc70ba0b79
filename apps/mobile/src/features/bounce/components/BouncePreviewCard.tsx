import { StyleSheet, View } from 'react-native';

import { selectTracks } from '@/features/project/selectors';
import { useFilePeaks } from '@/features/samples/hooks/useSamplePeaks';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { EFFECT_CATALOG, formatListNumber, type Track } from '@polyrow/project';
import { getTrackColor, spacing } from '@polyrow/theme';
import { AppText, BarWaveform, Card, NumberBadge, ProgressBar } from '@polyrow/ui';

import type { RenderedBounce } from '../bounce-commands';
import type { BouncePreview } from '../hooks/useBouncePreview';

const WAVEFORM_HEIGHT = 56;
const BUCKET_COUNT = 160;

function describeEffects(track: Track): string {
  const names = track.fx
    .filter((slot) => !slot.bypass)
    .map((slot) =>
      slot.type === 'plugin' ? slot.plugin?.name : EFFECT_CATALOG[slot.type].shortName,
    );
  return names.length > 0 ? `with ${names.join(', ')}` : 'No effects';
}

export function BouncePreviewCard({ preview }: { preview: BouncePreview }) {
  const track = useAppSelector(selectCurrentTrack);
  const trackIndex = useAppSelector((state) =>
    selectTracks(state).indexOf(selectCurrentTrack(state)),
  );
  const instrumentName = useAppSelector((state) => selectCurrentInstrument(state)?.name);
  const color = getTrackColor(track.colorIndex);
  return (
    <Card variant="inset" isPadded style={styles.card}>
      <View accessible style={styles.header}>
        <NumberBadge text={formatListNumber(trackIndex)} color={color} />
        <AppText variant="label" isDense style={styles.name}>
          {instrumentName ?? track.name}
        </AppText>
        <AppText variant="caption" tone="muted" isDense style={styles.effects}>
          {describeEffects(track)}
        </AppText>
      </View>
      <View style={styles.display}>
        {preview.status === 'rendering' && (
          <ProgressBar label="Rendering the track" progress={preview.progress} color={color} />
        )}
        {preview.status === 'failed' && (
          <AppText role="alert" variant="detail" tone="danger" style={styles.message}>
            {preview.message}
          </AppText>
        )}
        {preview.status === 'ready' && <BounceWaveform rendered={preview.rendered} color={color} />}
      </View>
    </Card>
  );
}

function BounceWaveform({ rendered, color }: { rendered: RenderedBounce; color: string }) {
  const { peaks } = useFilePeaks({
    path: rendered.path,
    startFrame: 0,
    endFrame: rendered.frameCount,
    bucketCount: BUCKET_COUNT,
  });
  if (rendered.peak === 0)
    return (
      <AppText variant="detail" tone="muted" style={styles.message}>
        This track is silent in this pattern.
      </AppText>
    );
  return (
    <BarWaveform
      peaks={peaks.map((peak) => peak / rendered.peak)}
      color={color}
      height={WAVEFORM_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  effects: { maxWidth: '50%' },
  display: { minHeight: WAVEFORM_HEIGHT, justifyContent: 'center' },
  message: { textAlign: 'center' },
});
