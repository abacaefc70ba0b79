import type { ReactNode } from 'react';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useAppDispatch } from '@/store/hooks';
import {
  CHOKE_GROUP_COUNT,
  defineParameter,
  formatNote,
  LIMITS,
  removeZone,
  setZoneChokeGroup,
  setZoneNote,
  setZoneParameter,
  ZONE_PARAMETERS,
  type Project,
} from '@polyrow/project';
import { LabelButton, NumberStepper, SectionLabel, Select } from '@polyrow/ui';

import { normalizeSample } from '../sampler-commands';
import type { SamplerView } from '../sampler-view';
import { ControlRow } from './ControlRow';
import { ReplaceSampleButton } from './ReplaceSampleButton';
import { SettingKnob } from './SettingKnob';

const NO_CHOKE_GROUP = -1;
const CHOKE_OPTIONS = [
  { value: NO_CHOKE_GROUP, label: 'None', detail: 'Samples in one group cut each other off' },
  ...Array.from({ length: CHOKE_GROUP_COUNT }, (_, index) => ({
    value: index + 1,
    label: `Group ${index + 1}`,
  })),
];
const SEMITONE_PARAMETER = defineParameter(
  'semitones',
  'Tune',
  [-24, 24],
  0,
  'semitones',
  'stepped',
);
// Half a semitone would round into the next one.
const FINE_PARAMETER = defineParameter('fineCents', 'Fine', [-49, 49], 0, 'cents', 'stepped');
const NOTE_LABELS = { pitched: 'Root note', kit: 'Note', slices: 'First note' };

interface ZoneSettingsProps {
  view: SamplerView;
  markerSteppers: ReactNode;
}

export function ZoneSettings({ view, markerSteppers }: ZoneSettingsProps) {
  const { instrumentId, zoneIndex, state, zone, sample, color } = view;
  const address = { instrumentId, zoneIndex };
  const dispatch = useAppDispatch();
  const { applyEdit, applyEditToAllPatterns, gestureProps } = useProjectEditor();
  const noteLabel = NOTE_LABELS[state.keyMode];
  const semitones = Math.round(zone.tuneCents / 100);
  const fineCents = zone.tuneCents - 100 * semitones;
  const setTuning = (project: Project, newSemitones: number, newFineCents: number) =>
    setZoneParameter(project, address, 'tuneCents', 100 * newSemitones + newFineCents);
  return (
    <>
      <SectionLabel
        title="Selected sample"
        detail={`${sample.rate / 1000} kHz · ${sample.channels === 1 ? 'mono' : 'stereo'}`}
      />
      <KnobGrid>
        {(['gainDb', 'pan'] as const).map((parameterId) => (
          <SettingKnob
            key={parameterId}
            definition={ZONE_PARAMETERS[parameterId]}
            value={zone[parameterId]}
            color={color}
            applyValue={(project, value) => setZoneParameter(project, address, parameterId, value)}
          />
        ))}
        <SettingKnob
          definition={SEMITONE_PARAMETER}
          value={semitones}
          color={color}
          applyValue={(project, value) => setTuning(project, value, fineCents)}
        />
        <SettingKnob
          definition={FINE_PARAMETER}
          value={fineCents}
          color={color}
          applyValue={(project, value) => setTuning(project, semitones, value)}
        />
      </KnobGrid>
      {markerSteppers}
      <ControlRow>
        <NumberStepper
          {...gestureProps}
          label={noteLabel}
          value={zone.note}
          valueText={formatNote(zone.note)}
          min={0}
          max={LIMITS.maxNote}
          onChange={(note) =>
            void applyEditToAllPatterns(noteLabel, (project) => setZoneNote(project, address, note))
          }
        />
        <Select
          label="Choke group"
          options={CHOKE_OPTIONS}
          value={zone.chokeGroup ?? NO_CHOKE_GROUP}
          placeholder={`Group ${zone.chokeGroup}`}
          onChange={(group) =>
            applyEdit('Choke group', (project) =>
              setZoneChokeGroup(project, address, group === NO_CHOKE_GROUP ? null : group),
            )
          }
        />
      </ControlRow>
      <ControlRow>
        <LabelButton
          label="Normalize"
          variant="secondary"
          onPress={() => void dispatch(normalizeSample(address))}
        />
        <ReplaceSampleButton address={address} sampleName={sample.name} />
        <LabelButton
          label="Remove"
          variant="danger"
          accessibilityLabel={`Remove ${sample.name}`}
          onPress={() => applyEdit('Remove sample', (project) => removeZone(project, address))}
        />
      </ControlRow>
    </>
  );
}
