import { RESONATOR_MODELS } from './resonator';

// These formulas follow the native ModeBank and Waveguide, for a note at middle C.

const PARTIAL_COUNT = 24;
const FUNDAMENTAL_HZ = 261.63;
const SAMPLE_RATE = 48000;
const NEPERS_PER_60_DB = 6.91;

export interface ResonatorShape {
  model: number;
  structure: number;
  brightness: number;
  damping: number;
  position: number;
}

export interface ResonatorPartial {
  /** Relative to the fundamental. */
  frequencyRatio: number;
  /** Relative to the strongest partial. */
  level: number;
  /** The time to -60 dB. */
  decaySeconds: number;
}

export function computeResonatorDecaySeconds(damping: number): number {
  return 16 * 2 ** (-7 * damping);
}

function computeModalPartial(shape: ResonatorShape, number: number): ResonatorPartial {
  const frequencyRatio = number ** (0.6 + 1.6 * shape.structure);
  return {
    frequencyRatio,
    level: frequencyRatio ** (1.4 * shape.brightness - 1.5),
    decaySeconds:
      computeResonatorDecaySeconds(shape.damping) * frequencyRatio ** (shape.brightness - 1.3),
  };
}

/** The ratio at which the loop's phase lag is `number` cycles, by fixed-point iteration. */
function computeStringRatio(structure: number, number: number): number {
  const allpassCycles = 0.12 * structure ** 2;
  const warp = Math.tan(Math.PI * allpassCycles);
  let ratio = number;
  for (let iteration = 0; iteration < 8; iteration++) {
    ratio = (number - (2 * Math.atan(warp * ratio)) / Math.PI) / (1 - 2 * allpassCycles);
  }
  return ratio;
}

function computeStringPartial(shape: ResonatorShape, number: number): ResonatorPartial {
  const frequencyRatio = computeStringRatio(shape.structure, number);
  const periodFrames = SAMPLE_RATE / FUNDAMENTAL_HZ;
  const trebleLoss = Math.min(0.25, periodFrames * 2 ** (-7 - 8 * shape.brightness));
  const loopGain = 1 - 4 * trebleLoss * Math.sin((Math.PI * frequencyRatio) / periodFrames) ** 2;
  const nepersPerSecond =
    NEPERS_PER_60_DB / computeResonatorDecaySeconds(shape.damping) -
    FUNDAMENTAL_HZ * Math.log(loopGain);
  const cutoffRatio = 2 ** (0.5 + 6 * shape.brightness);
  return {
    frequencyRatio,
    level: 1 / (frequencyRatio * Math.hypot(1, frequencyRatio / cutoffRatio)),
    decaySeconds: NEPERS_PER_60_DB / nepersPerSecond,
  };
}

export function computeResonatorPartials(shape: ResonatorShape): ResonatorPartial[] {
  const computePartial =
    RESONATOR_MODELS[shape.model] === 'String' ? computeStringPartial : computeModalPartial;
  const partials = Array.from({ length: PARTIAL_COUNT }, (_, index) => {
    const partial = computePartial(shape, index + 1);
    const positionGain = Math.abs(Math.sin(Math.PI * shape.position * (index + 1)));
    return { ...partial, level: partial.level * positionGain };
  });
  const peak = Math.max(...partials.map(({ level }) => level));
  return partials.map((partial) => ({ ...partial, level: partial.level / peak }));
}
