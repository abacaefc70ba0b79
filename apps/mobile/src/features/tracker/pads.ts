import { LIMITS, type Instrument, type Sample, type SamplerState } from '@polyrow/project';

export const PADS_PER_BANK = 12;

export interface Pad {
  note: number;
  name: string;
  sample: Sample;
  startFrame: number;
  endFrame: number;
}

function listKitPads({ zones }: SamplerState, samples: readonly Sample[]): Pad[] {
  const pads = zones.flatMap(({ note, sampleId, startFrame, endFrame }) => {
    const sample = samples.find(({ id }) => id === sampleId);
    if (sample === undefined) return [];
    return [{ note, name: sample.name, sample, startFrame, endFrame: endFrame ?? sample.frames }];
  });
  return pads.sort((first, second) => first.note - second.note);
}

function listSlicePads({ zones, slices }: SamplerState, samples: readonly Sample[]): Pad[] {
  const [zone] = zones;
  const sample = samples.find(({ id }) => id === zone?.sampleId);
  if (zone === undefined || sample === undefined) return [];
  return (slices.length > 0 ? slices : [0])
    .map((startFrame, index) => ({
      note: zone.note + index,
      name: `Slice ${index}`,
      sample,
      startFrame,
      endFrame: slices[index + 1] ?? sample.frames,
    }))
    .filter(({ note }) => note <= LIMITS.maxNote);
}

/** Null when the instrument is played from a piano; empty for a sampler without samples. */
export function listPads(instrument: Instrument | null, samples: readonly Sample[]): Pad[] | null {
  if (instrument?.type !== 'sampler') return null;
  const { state } = instrument;
  if (state.keyMode === 'kit') return listKitPads(state, samples);
  if (state.keyMode === 'slices') return listSlicePads(state, samples);
  return state.zones.length === 0 ? [] : null;
}

/** Kit hits ring out and share rows; the notes of other instruments are held and replaced. */
export function isKit(instrument: Instrument | null): boolean {
  return instrument?.type === 'sampler' && instrument.state.keyMode === 'kit';
}

export function isPlayedFromPads(instrument: Instrument | null): boolean {
  return instrument?.type === 'sampler' && instrument.state.keyMode !== 'pitched';
}
