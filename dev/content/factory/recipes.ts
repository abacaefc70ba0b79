import type { FactoryCategory } from '@/features/factory-sounds/factory-manifest';
import type { SynthState } from '@polyrow/project';

import type { Effect } from '../patches';

/** One synth playing one note or chord. */
export interface Layer {
  synth: SynthState;
  notes: number[];
  gainDb?: number;
  pan?: number;
  /** Under 250. */
  delayMs?: number;
}

export interface SoundRecipe {
  name: string;
  category: FactoryCategory;
  /** The longest that the sound may be; its notes are held this long. */
  seconds: number;
  layers: Layer[];
  /** Applied to the sum of the layers. */
  effects?: Effect[];
  isStereo?: boolean;
  rootNote?: number;
  /** The sound sustains by looping from here to its end. */
  loopStartSeconds?: number;
}

/** The pads of every kit, from the lowest note up. */
export const KIT_ROLES = [
  'kick',
  'snare',
  'clap',
  'closedHat',
  'openHat',
  'rim',
  'lowTom',
  'highTom',
  'crash',
  'ride',
  'shaker',
  'percussion',
] as const;

export type KitRole = (typeof KIT_ROLES)[number];

export interface PieceRecipe extends Pick<SoundRecipe, 'seconds' | 'layers' | 'effects'> {
  /** Replaces the role's name. */
  name?: string;
}

export interface KitRecipe {
  id: string;
  /** One word, which also starts the name of each piece. */
  prefix: string;
  description: string;
  /** Applied to every piece, after its own effects. */
  effects: Effect[];
  pieces: Record<KitRole, PieceRecipe>;
}

export interface LoopRecipe {
  name: string;
  bpm: number;
  swingPct: number;
  kitId: string;
  /**
   * One character per sixteenth: a hit from 1 (ghost note) to 9 (accent), "." for a rest and "-"
   * to choke. Spaces are ignored.
   */
  lanes: Partial<Record<KitRole, string>>;
  effects: Effect[];
}
