import { getById, type PresetState, type Project, type SamplerState } from '../../model';
import { SAMPLER_MODE_DEFAULTS } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData } from '../list-edits';
import { getSamplerState } from './sampler-access';

export type SamplerModulation = SamplerState['mods'][number];
export type SamplerFilterModel = SamplerState['filter']['model'];

type SamplerSettings = Pick<
  SamplerState,
  'bitDepth' | 'rateHz' | 'interp' | 'reverse' | 'stretchBars' | 'stretchMode' | 'lfo'
>;

export const SAMPLER_MODULATION_LIMIT = 8;
export const SAMPLER_MODULATION_LIMIT_HINT = `A sampler holds up to ${SAMPLER_MODULATION_LIMIT} modulations.`;

const OPEN_CUTOFF_HZ = 20000;
const AUDIBLE_CUTOFF_HZ = 2000;

export function setSamplerSettings(
  project: Project,
  instrumentId: string,
  changes: Partial<SamplerSettings>,
): void {
  Object.assign(getSamplerState(project, instrumentId), changes);
}

/** Also sets the bit depth, rate and interpolation of the hardware that the mode models. */
export function setSamplerMode(
  project: Project,
  instrumentId: string,
  mode: SamplerState['mode'],
): void {
  const { bitDepth, rateHz, interp } = SAMPLER_MODE_DEFAULTS[mode];
  Object.assign(getSamplerState(project, instrumentId), { mode, bitDepth, rateHz, interp });
}

/** A fully open cutoff comes down, because there most models are inaudible or silent. */
export function setSamplerFilterModel(
  project: Project,
  instrumentId: string,
  model: SamplerFilterModel,
): void {
  const { filter } = getSamplerState(project, instrumentId);
  if (model !== 'off' && filter.cutoff >= OPEN_CUTOFF_HZ) filter.cutoff = AUDIBLE_CUTOFF_HZ;
  filter.model = model;
}

export function addSamplerModulation(project: Project, instrumentId: string): void {
  const { mods, filter } = getSamplerState(project, instrumentId);
  if (mods.length >= SAMPLER_MODULATION_LIMIT)
    throw new EditRefusedError(SAMPLER_MODULATION_LIMIT_HINT);
  mods.push({ source: 'lfo', dest: filter.model === 'off' ? 'pan' : 'cutoff', amount: 0.25 });
}

export function updateSamplerModulation(
  project: Project,
  instrumentId: string,
  modulationIndex: number,
  changes: Partial<SamplerModulation>,
): void {
  const modulation = getSamplerState(project, instrumentId).mods[modulationIndex];
  if (modulation !== undefined) Object.assign(modulation, changes);
}

export function removeSamplerModulation(
  project: Project,
  instrumentId: string,
  modulationIndex: number,
): void {
  getSamplerState(project, instrumentId).mods.splice(modulationIndex, 1);
}

/** A preset holds no zones, slices or loop, so those stay. */
export function applySamplerPreset(
  project: Project,
  instrumentId: string,
  preset: { name: string; state: PresetState<'sampler'> },
): void {
  Object.assign(getSamplerState(project, instrumentId), cloneData(preset.state));
  getById(project.instruments, instrumentId).presetName = preset.name;
}
