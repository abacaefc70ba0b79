import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { getZoneRange, LIMITS, listSliceRanges, setSlices } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  Card,
  LabelButton,
  SectionLabel,
  useDenseTextScale,
  useLayoutClass,
} from '@polyrow/ui';

import { getLoopBeats, type SamplerView } from '../sampler-view';
import { describeSliceKey } from '../waveform/waveform-overlay';
import { PadGrid } from './PadGrid';
import { SlicesToPatternSheet } from './SlicesToPatternSheet';
import { SlicingControls } from './SlicingControls';

const MIN_PAD_WIDTHS = { compact: 57, short: 57, wide: 72 };

interface SlicesPageProps {
  view: SamplerView;
  sliceIndex: number;
  markerSteppers: ReactNode;
  onPadPressIn: (sliceIndex: number) => void;
  onPadPressOut: () => void;
}

export function SlicesPage(props: SlicesPageProps) {
  const { view, sliceIndex, markerSteppers, onPadPressIn, onPadPressOut } = props;
  const { instrumentId, state, zone, sample, color } = view;
  const { applyEdit } = useProjectEditor();
  const layoutClass = useLayoutClass();
  const textScale = useDenseTextScale();
  const bpm = useAppSelector((rootState) => selectProject(rootState).bpm);
  const [chosenLoopBeats, setChosenLoopBeats] = useState<number | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const loopBeats = chosenLoopBeats ?? Math.min(getLoopBeats(view, bpm), LIMITS.rowCount);
  const trim = getZoneRange(zone, sample);
  const ranges = listSliceRanges(state.slices, trim.endFrame);
  const pads = ranges.map((range, index) => ({
    index,
    title: `Slice ${index}`,
    keyName: describeSliceKey(view, index),
    sample,
    range,
  }));

  const padsLabel = (
    <SectionLabel title="Pads" detail={`${pads.length} of ${LIMITS.sliceCount} slices`} />
  );

  return (
    <>
      <SlicingControls
        view={view}
        sliceIndex={sliceIndex}
        markerSteppers={markerSteppers}
        selection={ranges[sliceIndex] ?? trim}
        loopBeats={loopBeats}
        onLoopBeatsChange={setChosenLoopBeats}
      />
      {pads.length === 0 ? (
        <>
          {padsLabel}
          <Card variant="dashed" isPadded>
            <AppText variant="detail" tone="muted" style={styles.emptyText}>
              {state.zones.length > 1
                ? `A sampler slices its first sample, ${sample.name}. The SLIC command plays the slices.`
                : 'Slice the sample to put each hit on its own pad and key.'}
            </AppText>
          </Card>
        </>
      ) : (
        <>
          <View style={styles.actions}>
            <LabelButton
              label="Slices to pattern"
              icon="grid-outline"
              variant="tonal"
              onPress={() => setIsSheetOpen(true)}
              style={styles.mainAction}
            />
            <LabelButton
              label="Clear"
              accessibilityLabel="Clear slices"
              variant="secondary"
              onPress={() =>
                applyEdit('Clear slices', (project) => setSlices(project, instrumentId, []))
              }
              style={styles.sideAction}
            />
          </View>
          {padsLabel}
          <PadGrid
            pads={pads}
            minPadWidth={MIN_PAD_WIDTHS[layoutClass] * textScale}
            color={color}
            selectedIndex={sliceIndex}
            onPressIn={onPadPressIn}
            onPressOut={onPadPressOut}
          />
        </>
      )}
      <SlicesToPatternSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        instrumentId={instrumentId}
        loopBeats={loopBeats}
        onLoopBeatsChange={setChosenLoopBeats}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
  sideAction: { minWidth: 110 },
  emptyText: { textAlign: 'center' },
});
