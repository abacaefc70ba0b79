import { defineMacroSynth, defineSynth } from '../patches';
import type { Layer } from './recipes';

type Placement = Pick<Layer, 'gainDb' | 'delayMs' | 'pan'>;

/** Every layer has a pitch and a time in which it decays to silence. */
interface LayerOptions extends Placement {
  hz: number;
  decayMs: number;
}

const convertHzToNotes = (hz: number) => [Math.round(69 + 12 * Math.log2(hz / 440))];

/** The position of a drum engine's exponential Decay knob. */
function convertToDecayControl(decayMs: number, minMs: number, maxMs: number): number {
  return Math.log(decayMs / minMs) / Math.log(maxMs / minMs);
}

function createDecayEnvelope(decayMs: number, attackMs = 0) {
  return { ampAttack: attackMs, ampDecay: decayMs, ampSustain: 0 };
}

export function createKickLayer(options: LayerOptions & { punch: number; drive: number }): Layer {
  const { hz, decayMs, punch, drive, ...placement } = options;
  const decay = convertToDecayControl(decayMs, 120, 3000);
  const synth = defineMacroSynth('Bass drum', [punch, drive, decay], { ampAttack: 0 });
  // The engine sounds two octaves below its note.
  return { synth, notes: convertHzToNotes(4 * hz), ...placement };
}

export function createSnareLayer(options: LayerOptions & { snap: number; tone: number }): Layer {
  const { hz, decayMs, snap, tone, ...placement } = options;
  const decay = convertToDecayControl(decayMs, 90, 1100);
  const synth = defineMacroSynth('Snare', [snap, tone, decay], { ampAttack: 0 });
  // The drumhead sounds at 0.7 times the note's frequency.
  return { synth, notes: convertHzToNotes(hz / 0.7), ...placement };
}

export function createMetalLayer(options: LayerOptions & { noise: number; tone: number }): Layer {
  const { hz, decayMs, noise, tone, ...placement } = options;
  const decay = convertToDecayControl(decayMs, 40, 3000);
  const synth = defineMacroSynth('Hi-hat', [noise, tone, decay], { ampAttack: 0 });
  return { synth, notes: convertHzToNotes(hz), ...placement };
}

/** Noise through a band-pass filter at hz. */
export function createNoiseLayer(
  options: LayerOptions & { resonance?: number; attackMs?: number },
): Layer {
  const { hz, decayMs, resonance = 0.15, attackMs, ...placement } = options;
  const envelope = createDecayEnvelope(decayMs, attackMs);
  const synth = defineMacroSynth('Filtered noise', [0.5, resonance, 1], envelope);
  // The filter is two octaves above the note.
  return { synth, notes: convertHzToNotes(hz / 4), ...placement };
}

/** An oscillator that falls by sweepSemitones onto hz within sweepMs. */
export function createToneLayer(
  options: LayerOptions & { wave?: string; sweepSemitones?: number; sweepMs?: number },
): Layer {
  const { hz, decayMs, wave = 'Sine', sweepSemitones = 0, sweepMs = 50, ...placement } = options;
  const synth = defineSynth('sub', {
    osc1Wave: wave,
    oscMix: 0,
    cutoff: 16000,
    keyTracking: 0,
    filterEnvAmount: 0,
    pitchEnvAmount: sweepSemitones,
    filterDecay: sweepMs,
    filterSustain: 0,
    ...createDecayEnvelope(decayMs),
  });
  return { synth, notes: convertHzToNotes(hz), ...placement };
}

const MODAL_MATERIALS = { skin: 0, bell: 1 / 3, wood: 2 / 3, metal: 1 };

/** A struck body with inharmonic partials. */
export function createModalLayer(
  options: LayerOptions & { material: keyof typeof MODAL_MATERIALS; brightness: number },
): Layer {
  const { hz, decayMs, material, brightness, ...placement } = options;
  const controls = [MODAL_MATERIALS[material], brightness, 0.6] as const;
  const synth = defineMacroSynth('Modal', controls, createDecayEnvelope(decayMs));
  return { synth, notes: convertHzToNotes(hz), ...placement };
}

export function createFmLayer(
  options: LayerOptions & { amount: number; ratio: number; feedback: number },
): Layer {
  const { hz, decayMs, amount, ratio, feedback, ...placement } = options;
  const envelope = createDecayEnvelope(decayMs);
  const synth = defineMacroSynth('Two-operator FM', [amount, ratio, feedback], envelope);
  return { synth, notes: convertHzToNotes(hz), ...placement };
}

/** Short bursts, as of several hands, and then the tail. onsetsMs ends with the tail's onset. */
export function createClapLayers(hz: number, onsetsMs: number[], tailMs: number): Layer[] {
  return onsetsMs.map((delayMs, index) =>
    index === onsetsMs.length - 1
      ? createNoiseLayer({ hz, resonance: 0.4, decayMs: tailMs, delayMs, gainDb: -2 })
      : createNoiseLayer({ hz: hz * (1 + 0.12 * index), resonance: 0.45, decayMs: 18, delayMs }),
  );
}
