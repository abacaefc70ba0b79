import {
  createUniqueName,
  getById,
  isDefaultName,
  type Project,
  type SynthEngine,
  type SynthInstrument,
  type SynthState,
} from '../model';
import { MACRO_CONTROL_IDS } from '../parameters';
import { removeDanglingTargets } from './automation';
import { cloneData } from './list-edits';

export function getSynth(project: Project, instrumentId: string): SynthInstrument {
  const instrument = getById(project.instruments, instrumentId);
  if (instrument.type !== 'synth')
    throw new Error(`Instrument id="${instrumentId}" is not a synth`);
  return instrument;
}

/** The instrument's name follows the preset, unless the user has named it. */
export function setSynthPresetName(
  project: Project,
  instrumentId: string,
  presetName: string | null,
): void {
  const synth = getSynth(project, instrumentId);
  const hasOwnName =
    !isDefaultName(synth.name) &&
    !(synth.presetName !== null && synth.name.startsWith(synth.presetName));
  const otherInstruments = project.instruments.filter(({ id }) => id !== instrumentId);
  if (!hasOwnName) synth.name = createUniqueName(presetName ?? 'Synth', otherInstruments);
  synth.presetName = presetName;
}

export function applySynthPreset(
  project: Project,
  instrumentId: string,
  presetName: string | null,
  state: SynthState,
): void {
  getSynth(project, instrumentId).state = cloneData(state);
  setSynthPresetName(project, instrumentId, presetName);
  removeDanglingTargets(project);
}

/** Starts from the engine's default sound. */
export function setSynthEngine(project: Project, instrumentId: string, engine: SynthEngine): void {
  if (getSynth(project, instrumentId).state.engine === engine) return;
  applySynthPreset(project, instrumentId, null, { engine, engineIndex: 0, params: {} });
}

/** The three controls return to the new engine's defaults; the envelope and the gate stay. */
export function setMacroEngine(project: Project, instrumentId: string, engineIndex: number): void {
  const { state } = getSynth(project, instrumentId);
  if (state.engineIndex === engineIndex) return;
  state.engineIndex = engineIndex;
  for (const id of MACRO_CONTROL_IDS) delete state.params[id];
}
