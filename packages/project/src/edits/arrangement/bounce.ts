import {
  createMacro,
  createSamplerInstrument,
  createStep,
  createUniqueName,
  createZone,
  getById,
  getSteps,
  getTrackLengthRows,
  LIMITS,
  MACRO_COMMAND_CODES,
  MIDDLE_C_NOTE,
  type FxCmd,
  type Pattern,
  type Project,
  type Sample,
  type Step,
  type Track,
} from '../../model';
import { getMacroParameterPath } from '../../parameters';
import { cloneData } from '../list-edits';
import { addSamples } from '../samples/project-samples';
import { setPatternTrackLength } from '../structure/track-structure';
import { addInstrument, addTrack } from '../tracks';

export interface Bounce {
  sourceTrackId: string;
  patternId: string;
  /** The source's pattern, rendered after its effects and before volume and pan. */
  sample: Sample;
  instrumentId: string;
}

function addBounceInstrument(
  project: Project,
  { sample, instrumentId }: Bounce,
  bypassTrackEffects: boolean,
): void {
  addSamples(project, [sample]);
  const identity = { id: instrumentId, name: createUniqueName(sample.name, project.instruments) };
  const zones = [createZone({ note: MIDDLE_C_NOTE, sampleId: sample.id })];
  addInstrument(project, { ...createSamplerInstrument(identity, { zones }), bypassTrackEffects });
}

function isMacroCommand({ code }: FxCmd): boolean {
  return MACRO_COMMAND_CODES.some((macroCode) => macroCode === code);
}

/** One note for the sample. Macro commands stay, because they may move the mixer. */
function createBounceSteps(pattern: Pattern, source: Track, instrumentId: string | null): Step[] {
  const lengthRows = getTrackLengthRows(pattern, source);
  const macroSteps = getSteps(pattern, source.id)
    .filter((step) => step.row < lengthRows && step.cmds.some(isMacroCommand))
    .map((step) =>
      createStep({ row: step.row, cmds: cloneData(step.cmds.filter(isMacroCommand)) }),
    );
  const cmds = macroSteps.find((step) => step.row === 0)?.cmds ?? [];
  const noteStep = createStep({
    row: 0,
    notes: [MIDDLE_C_NOTE],
    velocity: LIMITS.maxVelocity,
    instrumentId,
    cmds,
  });
  return [noteStep, ...macroSteps.filter((step) => step.row > 0)];
}

/** The other patterns keep their steps, and the track keeps its instrument and effects for them. */
export function replaceTrackWithBounce(project: Project, bounce: Bounce): void {
  const source = getById(project.tracks, bounce.sourceTrackId);
  const pattern = getById(project.patterns, bounce.patternId);
  addBounceInstrument(project, bounce, true);
  const hiddenSteps = getSteps(pattern, source.id).filter(
    (step) => step.row >= getTrackLengthRows(pattern, source),
  );
  pattern.cells[source.id] = [
    ...createBounceSteps(pattern, source, bounce.instrumentId),
    ...hiddenSteps,
  ];
}

/** Volume, pan and sends are not in the sample, so the macros and lanes that move them are copied. */
function copyMixerControls(source: Track): Pick<Track, 'macros' | 'automation'> {
  const isMixerPath = (path: string) => path.startsWith('mixer.');
  const macros = source.macros.map((macro, index) =>
    isMixerPath(macro.targetParam) ? macro : createMacro(index),
  );
  const macroPaths = macros.flatMap((macro, index) =>
    macro.targetParam === '' ? [] : [getMacroParameterPath(index)],
  );
  const automation = source.automation.filter(
    ({ paramPath }) => isMixerPath(paramPath) || macroPaths.includes(paramPath),
  );
  return cloneData({ macros, automation });
}

export function addBounceTrack(project: Project, bounce: Bounce, trackId: string): void {
  const source = getById(project.tracks, bounce.sourceTrackId);
  const pattern = getById(project.patterns, bounce.patternId);
  const { lengthRows, volumeDb, pan, sendA, sendB } = source;
  const controls = copyMixerControls(source);
  addBounceInstrument(project, bounce, false);
  const name = createUniqueName(bounce.sample.name, project.tracks);
  addTrack(project, {
    id: trackId,
    name,
    instrumentId: bounce.instrumentId,
    lengthRows,
    volumeDb,
    pan,
    sendA,
    sendB,
    ...controls,
  });

  pattern.cells[trackId] = createBounceSteps(pattern, source, null);
  setPatternTrackLength(
    project,
    pattern.id,
    trackId,
    pattern.lengthRowsByTrackId[source.id] ?? null,
  );
  const copiedPoints = Object.entries(pattern.automationPoints[source.id] ?? {}).filter(([path]) =>
    controls.automation.some((lane) => lane.paramPath === path),
  );
  pattern.automationPoints[trackId] = cloneData(Object.fromEntries(copiedPoints));
}
