import { StyleSheet, View } from 'react-native';

import { selectTracks } from '@/features/project/selectors';
import { useFilePeaks } from '@/features/samples/hooks/useSamplePeaks';
import { useAppSelector } from '@/store/hooks';
import { formatDuration } from '@polyrow/project';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import { AppText, BarWaveform, Card, Icon, IconButton, NoticeBanner } from '@polyrow/ui';

import type { ExportedFile, RenderedExport } from '../render-export';

const BUCKET_COUNT = 96;

interface ExportResultProps {
  result: RenderedExport;
  isOutOfSpace: boolean;
  onShareFile: (path: string) => void;
}

function describePeak(peak: number): string {
  return peak === 0 ? 'silent' : `peak ${(20 * Math.log10(peak)).toFixed(1).replace('-', '−')} dB`;
}

export function ExportResult({ result, isOutOfSpace, onShareFile }: ExportResultProps) {
  const durationText = formatDuration(result.frameCount / result.sampleRate);
  const isPartial = result.outcome === 'storageFull';
  return (
    <>
      {isOutOfSpace && (
        <NoticeBanner
          tone="error"
          title="This device is out of space"
          detail={
            isPartial
              ? `The export stopped at ${durationText}. What was written is kept below.`
              : 'There is no room for the archive. Share the stems one by one.'
          }
        />
      )}
      {result.peak > 1 && (
        <NoticeBanner
          tone="warning"
          title="The audio clips"
          detail="Lower the volume or add a limiter, then export again."
        />
      )}
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View accessible style={styles.text}>
            <AppText variant="bodyStrong">{isPartial ? 'Partly exported' : 'Ready'}</AppText>
            <AppText variant="caption" tone="muted">
              {durationText} · {describePeak(result.peak)}
            </AppText>
          </View>
          {!isPartial && <Icon name="checkmark-circle" size={26} color={colors.success} />}
        </View>
        {result.files.map((file) => (
          <ExportedFileRow
            key={file.path}
            file={file}
            result={result}
            onShare={() => onShareFile(file.path)}
          />
        ))}
      </Card>
    </>
  );
}

interface ExportedFileRowProps {
  file: ExportedFile;
  result: RenderedExport;
  onShare: () => void;
}

function ExportedFileRow({ file, result, onShare }: ExportedFileRowProps) {
  const track = useAppSelector((state) =>
    selectTracks(state).find(({ id }) => id === file.trackId),
  );
  const { peaks } = useFilePeaks({
    path: file.path,
    startFrame: 0,
    endFrame: result.frameCount,
    bucketCount: BUCKET_COUNT,
  });
  const color = track ? getTrackColor(track.colorIndex) : colors.primary;
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="labelMedium" isDense style={styles.fileLabel}>
        {file.label}
      </AppText>
      <BarWaveform
        peaks={peaks.map((peak) => peak / (result.peak || 1))}
        color={color}
        height={24}
        style={styles.text}
      />
      <IconButton icon="share-outline" label={`Share ${file.label}`} onPress={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  fileLabel: { width: '27%' },
});
