import { getParameterValue, type ParameterValues } from '../definition';
import { getEffectValue } from './catalog';
import {
  createCascadeResponse,
  type FrequencyResponse,
  type SectionSettings,
} from './filter-sections';
import { EQ_BANDS, EQ_HIGH_CUT, EQ_LOW_CUT } from './tone-effects';

const DEFAULT_SAMPLE_RATE = 48000;
const MAX_SHELF_Q = 1.5;

function convertOctavesToQ(octaves: number): number {
  return Math.sqrt(2 ** octaves) / (2 ** octaves - 1);
}

function listEqBandSections(params: ParameterValues): SectionSettings[] {
  return EQ_BANDS.map(({ frequency, gain, width, shape }, bandIndex) => {
    const hz = getParameterValue(frequency, params);
    const gainDb = getParameterValue(gain, params);
    const q = convertOctavesToQ(getParameterValue(width, params));
    const isShelf = shape !== null && getParameterValue(shape, params) === 0;
    if (!isShelf) return { shape: 'bell', hz, q, gainDb };
    const shelfShape = bandIndex === 0 ? 'lowShelf' : 'highShelf';
    return { shape: shelfShape, hz, q: Math.min(q, MAX_SHELF_Q), gainDb };
  });
}

/** The program EQ's curve. It leaves out the output gain, so that it passes through the handles. */
export function createEqResponse(
  params: ParameterValues,
  sampleRate = DEFAULT_SAMPLE_RATE,
): FrequencyResponse {
  const sections = listEqBandSections(params);
  const lowCutHz = getParameterValue(EQ_LOW_CUT, params);
  const highCutHz = getParameterValue(EQ_HIGH_CUT, params);
  if (lowCutHz > EQ_LOW_CUT.min)
    sections.push({ shape: 'highPass', hz: lowCutHz, q: Math.SQRT1_2 });
  if (highCutHz < EQ_HIGH_CUT.max)
    sections.push({ shape: 'lowPass', hz: highCutHz, q: Math.SQRT1_2 });
  return createCascadeResponse(sections, sampleRate);
}

/** By option of "mode". gainOctaves is the change of gain at full resonance, as a power of 2. */
const FILTER_MODES = [
  { shape: 'lowPass', gainOctaves: -1 },
  { shape: 'highPass', gainOctaves: -1 },
  { shape: 'bandPass', gainOctaves: 1.5 },
  { shape: 'notch', gainOctaves: 0 },
] as const;
const WIDE_SECTION_Q = 0.5412;
const NARROW_SECTION_Q = 1.3066;
const RESONANCE_OCTAVES = 3.5;

/** The filter effect's curve with its envelope and LFO at rest. */
export function createFilterResponse(
  params: ParameterValues,
  sampleRate = DEFAULT_SAMPLE_RATE,
): FrequencyResponse {
  const getValue = (parameterId: string) => getEffectValue('filter', params, parameterId);
  const { shape, gainOctaves } = FILTER_MODES[getValue('mode')] ?? FILTER_MODES[0];
  const [hz, resonance, mix] = [getValue('cutoff'), getValue('resonance'), getValue('mix')];
  const resonanceFactor = 2 ** (RESONANCE_OCTAVES * resonance);
  const qualityFactors =
    getValue('slope') === 1
      ? [WIDE_SECTION_Q, NARROW_SECTION_Q * resonanceFactor]
      : [Math.SQRT1_2 * resonanceFactor];
  const sections = qualityFactors.map((q) => ({ shape, hz, q }));
  return createCascadeResponse(sections, sampleRate, mix * 2 ** (gainOctaves * resonance), 1 - mix);
}
