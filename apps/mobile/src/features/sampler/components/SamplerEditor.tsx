import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  clampValue,
  findSliceIndex,
  getById,
  insertSlice,
  type SamplerInstrument,
  type Zone,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { IncrementalMount, PageTabs, ScreenLayout, useLayoutClass, type Option } from '@polyrow/ui';

import { describeSampler } from '../format-labels';
import { useAudition } from '../hooks/useAudition';
import type { SamplerPage, SamplerView } from '../sampler-view';
import { createOverlay } from '../waveform/waveform-overlay';
import { CharacterSection } from './CharacterSection';
import { FilterPage } from './FilterPage';
import { KeyMapPage } from './KeyMapPage';
import { LoopPage } from './LoopPage';
import { MarkerSteppers } from './MarkerSteppers';
import { ModulationPage } from './ModulationPage';
import { SamplerHeader } from './SamplerHeader';
import { SlicesPage } from './SlicesPage';
import { WaveformEditor } from './WaveformEditor';

const SAMPLE_PAGES: readonly Option<SamplerPage>[] = [
  { value: 'slices', label: 'Slices' },
  { value: 'keyMap', label: 'Key map' },
  { value: 'loop', label: 'Loop' },
];
const SOUND_PAGES: readonly Option<SamplerPage>[] = [
  { value: 'filter', label: 'Filter' },
  { value: 'mod', label: 'Mod' },
];
/** Of the window's height. */
const WAVEFORM_SHARE = 0.24;

interface SamplerEditorProps {
  trackId: string;
  instrument: SamplerInstrument;
  firstZone: Zone;
  color: string;
}

export function SamplerEditor({ trackId, instrument, firstZone, color }: SamplerEditorProps) {
  const { id: instrumentId, state } = instrument;
  const layoutClass = useLayoutClass();
  const { height: windowHeight } = useWindowDimensions();
  const samples = useAppSelector((rootState) => selectProject(rootState).samples);
  const { applyEditToAllPatterns } = useProjectEditor();
  const { startAudition, releaseAudition, playheadFrame } = useAudition();
  const isKit = state.zones.length > 1;
  const [chosenPage, setChosenPage] = useState<SamplerPage>(isKit ? 'keyMap' : 'slices');
  // A kit that was just loaded shows its pads.
  const [wasKit, setWasKit] = useState(isKit);
  if (isKit !== wasKit) {
    setWasKit(isKit);
    if (isKit) setChosenPage('keyMap');
  }
  const [chosenZoneIndex, setChosenZoneIndex] = useState(0);
  const [chosenSliceIndex, setChosenSliceIndex] = useState(0);

  // A wide window shows the filter and the modulation all the time.
  const pages = layoutClass === 'wide' ? SAMPLE_PAGES : [...SAMPLE_PAGES, ...SOUND_PAGES];
  const page = pages.some(({ value }) => value === chosenPage) ? chosenPage : 'keyMap';
  const sliceIndex = clampValue(state.slices.length - 1, 0, chosenSliceIndex);

  function createView(zoneIndex: number): SamplerView {
    const zone = state.zones[zoneIndex] ?? firstZone;
    return {
      trackId,
      instrumentId,
      state,
      color,
      zoneIndex,
      zone,
      sample: getById(samples, zone.sampleId),
    };
  }

  const view = createView(
    page === 'slices' ? 0 : Math.min(chosenZoneIndex, state.zones.length - 1),
  );
  const overlay = createOverlay(view, page, sliceIndex);

  function playSlice(index: number) {
    setChosenSliceIndex(index);
    startAudition(view, index);
  }

  function playZone(index: number) {
    setChosenZoneIndex(index);
    startAudition(createView(index), null);
  }

  function playAtFrame(frame: number) {
    if (overlay.slices.length > 0 || state.keyMode === 'slices')
      playSlice(findSliceIndex(state.slices, frame));
    else startAudition(view, null);
    releaseAudition();
  }

  async function addMarker(frame: number) {
    const isApplied = await applyEditToAllPatterns('Add marker', (project) =>
      insertSlice(project, instrumentId, frame),
    );
    if (!isApplied) return;
    setChosenSliceIndex(
      state.slices.length === 0 ? 1 : state.slices.filter((start) => start < frame).length,
    );
  }

  const isSideBySide = layoutClass === 'short';
  const waveform = (
    <WaveformEditor
      key={view.sample.id}
      view={view}
      overlay={overlay}
      playheadFrame={playheadFrame}
      onTap={playAtFrame}
      onDoubleTap={page === 'slices' ? addMarker : undefined}
      style={[
        styles.waveform,
        isSideBySide ? styles.sideWaveform : { height: Math.round(windowHeight * WAVEFORM_SHARE) },
      ]}
    />
  );
  const header = (
    <SamplerHeader trackId={trackId} instrument={instrument} subtitle={describeSampler(view)} />
  );
  const markerSteppers = <MarkerSteppers markers={overlay.markers} sample={view.sample} />;
  const pageColumn = (
    <PageColumn
      contentKey={page}
      tabs={<PageTabs options={pages} value={page} onChange={setChosenPage} color={color} />}
    >
      {page === 'slices' && (
        <SlicesPage
          key={view.sample.id}
          view={view}
          sliceIndex={sliceIndex}
          markerSteppers={markerSteppers}
          onPadPressIn={playSlice}
          onPadPressOut={releaseAudition}
        />
      )}
      {page === 'keyMap' && (
        <KeyMapPage
          view={view}
          markerSteppers={markerSteppers}
          onPadPressIn={playZone}
          onPadPressOut={releaseAudition}
        />
      )}
      {(page === 'slices' || page === 'keyMap') && <CharacterSection view={view} />}
      {page === 'loop' && <LoopPage view={view} markerSteppers={markerSteppers} />}
      {page === 'filter' && <FilterPage view={view} />}
      {page === 'mod' && <ModulationPage view={view} />}
    </PageColumn>
  );

  if (isSideBySide) {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          {header}
          {waveform}
        </View>
        <View style={styles.sidePages}>{pageColumn}</View>
      </View>
    );
  }
  return (
    <ScreenLayout isNested header={header}>
      {waveform}
      <View style={styles.columns}>
        {pageColumn}
        {layoutClass === 'wide' && (
          <PageColumn contentKey="sound">
            <IncrementalMount initialCount={0} batchSize={1}>
              <FilterPage view={view} />
              <ModulationPage view={view} />
            </IncrementalMount>
          </PageColumn>
        )}
      </View>
    </ScreenLayout>
  );
}

interface PageColumnProps {
  /** A new key scrolls back to the top. */
  contentKey: string;
  tabs?: ReactNode;
  children: ReactNode;
}

function PageColumn({ contentKey, tabs, children }: PageColumnProps) {
  return (
    <View style={styles.column}>
      <View style={styles.tabs}>{tabs}</View>
      <ScrollView key={contentKey} contentContainerStyle={styles.page}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  waveform: { marginHorizontal: spacing.md },
  sideWaveform: { flex: 1, marginBottom: spacing.sm },
  sidePages: { width: '50%', minWidth: 366 },
  tabs: { paddingHorizontal: spacing.md },
  page: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
