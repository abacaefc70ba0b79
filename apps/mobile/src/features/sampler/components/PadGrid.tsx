import { StyleSheet, View } from 'react-native';

import { useSamplePeaks } from '@/features/samples/hooks/useSamplePeaks';
import type { FrameRange, Sample } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { IncrementalMount, SlicePad, useBoundedDeferredValue, useMeasuredSize } from '@polyrow/ui';

const PAD_GAP = spacing.xs;
const PAD_BUCKET_COUNT = 32;
const PAD_BATCH_SIZE = 12;

export interface PadItem {
  /** Of the slice or the zone. */
  index: number;
  title: string;
  keyName: string;
  sample: Sample;
  range: FrameRange;
}

interface PadGridProps {
  pads: readonly PadItem[];
  minPadWidth: number;
  color: string;
  selectedIndex: number;
  onPressIn: (index: number) => void;
  onPressOut: () => void;
}

export function PadGrid({ pads, minPadWidth, ...padProps }: PadGridProps) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const columnCount = Math.max(1, Math.floor((width + PAD_GAP) / (minPadWidth + PAD_GAP)));
  // Rounded down, so that rounding never wraps the last pad of a row.
  const padWidth = Math.max(
    minPadWidth,
    Math.floor((10 * (width + PAD_GAP)) / columnCount) / 10 - PAD_GAP,
  );
  // Deferred, because a new or removed marker renumbers every later pad.
  const padElements = useBoundedDeferredValue(
    pads.map((pad) => <SamplePad key={pad.index} pad={pad} width={padWidth} {...padProps} />),
  );
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      <IncrementalMount initialCount={0} batchSize={PAD_BATCH_SIZE}>
        {padElements}
      </IncrementalMount>
    </View>
  );
}

interface SamplePadProps extends Omit<PadGridProps, 'pads' | 'minPadWidth'> {
  pad: PadItem;
  width: number;
}

function SamplePad({ pad, width, color, selectedIndex, onPressIn, onPressOut }: SamplePadProps) {
  const { peaks, status } = useSamplePeaks(pad.sample, PAD_BUCKET_COUNT, pad.range);
  const isMissing = status === 'failed';
  return (
    <SlicePad
      title={pad.title}
      noteName={isMissing ? 'Missing' : pad.keyName}
      peaks={peaks}
      color={isMissing ? colors.warning : color}
      isSelected={pad.index === selectedIndex}
      onPressIn={() => onPressIn(pad.index)}
      onPressOut={onPressOut}
      style={[{ width }, isMissing && styles.missingPad]}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: PAD_GAP },
  missingPad: { borderStyle: 'dashed', borderColor: colors.warning },
});
