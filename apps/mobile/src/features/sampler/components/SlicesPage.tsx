import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { getZoneRange, LIMITS, listSliceRanges, setSlices } from '@polyrow/project';
import { AppText, Card, LabelButton, SectionLabel, useLayoutClass } from '@polyrow/ui';

import { getLoopBeats, type SamplerView } from '../sampler-view';
import { describeSliceKey } from '../waveform/waveform-overlay';
import { ControlRow } from './ControlRow';
import { PadGrid } from './PadGrid';
import { SlicesToPatternSheet } from './SlicesToPatternSheet';
import { SlicingControls } from './SlicingControls';

const MIN_PAD_WIDTHS = { compact: 57, short: 57, wide: 72 };

interface SlicesPageProps {
  view: SamplerView;
  sliceIndex: number;
  onPadPressIn: (sliceIndex: number) => void;
  onPadPressOut: () => void;
}

export function SlicesPage({ view, sliceIndex, onPadPressIn, onPadPressOut }: SlicesPageProps) {
  const { instrumentId, state, zone, sample, color } = view;
  const { applyEdit } = useProjectEditor();
  const layoutClass = useLayoutClass();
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

  return (
    <>
      <SlicingControls
        view={view}
        sliceIndex={sliceIndex}
        selection={ranges[sliceIndex] ?? trim}
        loopBeats={loopBeats}
        onLoopBeatsChange={setChosenLoopBeats}
      />
      <SectionLabel title="Pads" detail={`${pads.length} of ${LIMITS.sliceCount} slices`} />
      {pads.length === 0 ? (
        <Card variant="dashed" isPadded>
          <AppText variant="detail" tone="muted" style={styles.emptyText}>
            {state.zones.length > 1
              ? `A sampler slices its first sample, ${sample.name}. The SLIC command plays the slices.`
              : 'Slice the sample to put each hit on its own pad and key.'}
          </AppText>
        </Card>
      ) : (
        <>
          <PadGrid
            pads={pads}
            minPadWidth={MIN_PAD_WIDTHS[layoutClass]}
            color={color}
            selectedIndex={sliceIndex}
            onPressIn={onPadPressIn}
            onPressOut={onPadPressOut}
          />
          <ControlRow>
            <LabelButton
              label="Slices to pattern"
              icon="grid-outline"
              variant="tonal"
              onPress={() => setIsSheetOpen(true)}
            />
            <LabelButton
              label="Clear slices"
              variant="secondary"
              onPress={() =>
                applyEdit('Clear slices', (project) => setSlices(project, instrumentId, []))
              }
            />
          </ControlRow>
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
  emptyText: { textAlign: 'center' },
});
