import type { ReactNode } from 'react';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatNote, getById, getZoneRange, setKeyMode } from '@polyrow/project';
import { SegmentedControl, useDenseTextScale } from '@polyrow/ui';

import type { SamplerView } from '../sampler-view';
import { KeyMapStrip } from './KeyMapStrip';
import { PadGrid } from './PadGrid';
import { ZoneSettings } from './ZoneSettings';

const MIN_PAD_WIDTH = 80;
const KEY_MODE_OPTIONS = [
  { value: 'pitched', label: 'Pitched' },
  { value: 'kit', label: 'Kit' },
  { value: 'slices', label: 'Slices' },
] as const;

interface KeyMapPageProps {
  view: SamplerView;
  markerSteppers: ReactNode;
  onPadPressIn: (zoneIndex: number) => void;
  onPadPressOut: () => void;
}

export function KeyMapPage({ view, markerSteppers, onPadPressIn, onPadPressOut }: KeyMapPageProps) {
  const { instrumentId, zoneIndex, state, color } = view;
  const { applyEdit } = useProjectEditor();
  const textScale = useDenseTextScale();
  const samples = useAppSelector((rootState) => selectProject(rootState).samples);
  const pads = state.zones
    .map((zone, index) => {
      const sample = getById(samples, zone.sampleId);
      const range = getZoneRange(zone, sample);
      return {
        index,
        note: zone.note,
        title: sample.name,
        keyName: formatNote(zone.note),
        sample,
        range,
      };
    })
    .sort((first, second) => first.note - second.note);

  return (
    <>
      <SegmentedControl
        label="Key mode"
        options={KEY_MODE_OPTIONS}
        value={state.keyMode}
        onChange={(keyMode) =>
          applyEdit('Key mode', (project) => setKeyMode(project, instrumentId, keyMode))
        }
      />
      <KeyMapStrip view={view} />
      {pads.length > 1 && (
        <PadGrid
          pads={pads}
          minPadWidth={MIN_PAD_WIDTH * textScale}
          color={color}
          selectedIndex={zoneIndex}
          onPressIn={onPadPressIn}
          onPressOut={onPadPressOut}
        />
      )}
      <ZoneSettings view={view} markerSteppers={markerSteppers} />
    </>
  );
}
