import { StyleSheet, View } from 'react-native';

import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  addSamplerModulation,
  defineParameter,
  formatCount,
  getInstrumentParameterPath,
  removeSamplerModulation,
  SAMPLER_MODULATION_LIMIT,
  setSamplerSettings,
  updateSamplerModulation,
  type SamplerModulation,
  type SamplerState,
} from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { IconButton, LabelButton, SectionLabel, Select } from '@polyrow/ui';

import type { SamplerView } from '../sampler-view';
import { ControlRow } from './ControlRow';
import { EnvelopeSection } from './EnvelopeSection';
import { SettingKnob } from './SettingKnob';

const SHAPE_OPTIONS = [
  { value: 'sine', label: 'Sine' },
  { value: 'triangle', label: 'Triangle' },
  { value: 'saw', label: 'Saw' },
  { value: 'square', label: 'Square' },
  { value: 'random', label: 'Random' },
] as const;
const NO_SYNC = 0;
const SYNC_OPTIONS = [
  { value: NO_SYNC, label: 'Off' },
  ...[0.5, 1, 2, 3, 4, 6, 8, 12, 16, 32, 64].map((rows) => ({
    value: rows,
    label: formatCount(rows, 'row'),
  })),
];
const SOURCE_OPTIONS = [
  { value: 'env', label: 'Envelope', detail: 'The mod envelope' },
  { value: 'lfo', label: 'LFO' },
  { value: 'vel', label: 'Velocity' },
  { value: 'note', label: 'Note' },
] as const;
const DESTINATION_OPTIONS = [
  { value: 'pitch', label: 'Pitch' },
  { value: 'gain', label: 'Gain' },
  { value: 'pan', label: 'Pan' },
  { value: 'cutoff', label: 'Cutoff', detail: 'Needs a filter' },
  { value: 'res', label: 'Resonance', detail: 'Needs a filter' },
  { value: 'morph', label: 'Morph', detail: 'Needs the morph, comb or formant filter' },
  { value: 'start', label: 'Start', detail: 'Where in the sample a note begins' },
] as const;
const AMOUNT_PARAMETER = defineParameter('amount', 'Amount', [-1, 1], 0, 'percent');

interface ModulationPageProps {
  view: SamplerView;
}

export function ModulationPage({ view }: ModulationPageProps) {
  const { trackId, instrumentId, state, color } = view;
  const { lfo, mods } = state;
  const { applyEdit } = useProjectEditor();
  const changeLfo = (changes: Partial<SamplerState['lfo']>) =>
    applyEdit('LFO', (project) =>
      setSamplerSettings(project, instrumentId, { lfo: { ...lfo, ...changes } }),
    );

  return (
    <>
      <EnvelopeSection view={view} />
      <SectionLabel title="LFO" />
      <ControlRow>
        <Select
          label="Shape"
          options={SHAPE_OPTIONS}
          value={lfo.shape}
          onChange={(shape) => changeLfo({ shape })}
        />
        <Select
          label="Sync"
          options={SYNC_OPTIONS}
          value={lfo.syncRows ?? NO_SYNC}
          placeholder={`${lfo.syncRows} rows`}
          onChange={(rows) => changeLfo({ syncRows: rows === NO_SYNC ? null : rows })}
        />
        {lfo.syncRows === null && (
          <ParameterKnob
            trackId={trackId}
            path={getInstrumentParameterPath('lfoRate')}
            label="Rate"
            layout="inline"
            color={color}
          />
        )}
      </ControlRow>
      <SectionLabel title="Modulation" detail={`${mods.length} of ${SAMPLER_MODULATION_LIMIT}`} />
      {mods.map((modulation, index) => (
        <ModulationRow key={index} view={view} modulation={modulation} index={index} />
      ))}
      <LabelButton
        label="Add modulation"
        icon="add"
        variant="secondary"
        isAtLimit={mods.length >= SAMPLER_MODULATION_LIMIT}
        onPress={() =>
          applyEdit('Add modulation', (project) => addSamplerModulation(project, instrumentId))
        }
      />
    </>
  );
}

interface ModulationRowProps {
  view: SamplerView;
  modulation: SamplerModulation;
  index: number;
}

function ModulationRow({ view: { instrumentId, color }, modulation, index }: ModulationRowProps) {
  const { applyEdit } = useProjectEditor();
  const changeRoute = (changes: Partial<SamplerModulation>) =>
    applyEdit('Modulation', (project) =>
      updateSamplerModulation(project, instrumentId, index, changes),
    );
  return (
    <View style={styles.row}>
      <Select
        label="From"
        options={SOURCE_OPTIONS}
        value={modulation.source}
        onChange={(source) => changeRoute({ source })}
        style={styles.field}
      />
      <Select
        label="To"
        options={DESTINATION_OPTIONS}
        value={modulation.dest}
        onChange={(dest) => changeRoute({ dest })}
        style={styles.field}
      />
      <SettingKnob
        definition={AMOUNT_PARAMETER}
        value={modulation.amount}
        layout="inline"
        color={color}
        applyValue={(project, amount) =>
          updateSamplerModulation(project, instrumentId, index, { amount })
        }
      />
      <IconButton
        icon="close"
        label={`Remove modulation ${index + 1}`}
        iconSize={sizes.iconSmall}
        onPress={() =>
          applyEdit('Remove modulation', (project) =>
            removeSamplerModulation(project, instrumentId, index),
          )
        }
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  field: { flex: 1 },
  removeButton: { marginHorizontal: -spacing.sm },
});
