import type { CompiledInstrument } from '@polyrow/contracts';
import {
  FILTER_MODELS,
  INTERPOLATIONS,
  KEY_MODES,
  LFO_SHAPES,
  MODULATION_DESTINATIONS,
  MODULATION_SOURCES,
  SAMPLER_MODES,
  STRETCH_MODES,
  type Sample,
  type SamplerState,
  type Zone,
} from '@polyrow/project';

import { selectCopyableSampleIds } from './octave-copy-budget';

/** Stands for a missing sample, no choke group and the end of the sample. */
const NONE = -1;

function encodeZone(zone: Zone, state: SamplerState, sampleIds: readonly string[]): number[] {
  const loop = zone.loop ?? state.loop;
  return [
    sampleIds.indexOf(zone.sampleId),
    zone.note,
    zone.gainDb,
    zone.pan,
    zone.tuneCents,
    zone.startFrame,
    zone.endFrame ?? NONE,
    zone.chokeGroup ?? NONE,
    loop.start,
    loop.end,
    loop.xfadeMs,
    Number(loop.pingPong),
  ];
}

/** A list is its length followed by its items. */
function encodeList<Item>(items: readonly Item[], encodeItem: (item: Item) => number[]): number[] {
  return [items.length, ...items.flatMap(encodeItem)];
}

/** Writes the layout that the native parseSamplerStructure reads. */
export function compileSamplerStructure(
  state: SamplerState,
  samples: readonly Sample[],
): Pick<CompiledInstrument, 'structure' | 'sampleIds'> {
  const zoneSampleIds = new Set(state.zones.map((zone) => zone.sampleId));
  const sampleIds = samples.map((sample) => sample.id).filter((id) => zoneSampleIds.has(id));
  const copyableSampleIds = selectCopyableSampleIds(samples);
  const structure = Float64Array.from([
    KEY_MODES.indexOf(state.keyMode),
    SAMPLER_MODES.indexOf(state.mode),
    INTERPOLATIONS.indexOf(state.interp),
    FILTER_MODELS.indexOf(state.filter.model),
    Number(state.reverse),
    STRETCH_MODES.indexOf(state.stretchMode),
    state.stretchBars ?? 0,
    LFO_SHAPES.indexOf(state.lfo.shape),
    state.lfo.syncRows ?? 0,
    ...encodeList(state.mods, ({ source, dest, amount }) => [
      MODULATION_SOURCES.indexOf(source),
      MODULATION_DESTINATIONS.indexOf(dest),
      amount,
    ]),
    ...encodeList(state.slices, (startFrame) => [startFrame]),
    ...encodeList(state.zones, (zone) => [
      ...encodeZone(zone, state, sampleIds),
      Number(copyableSampleIds.has(zone.sampleId)),
    ]),
  ]);
  return { structure, sampleIds };
}
