import type { TrackId } from './mixer';
import type { Part } from './notation';
import { BASS } from './parts/bass';
import { BREAK } from './parts/break';
import { DRUMS } from './parts/drums';
import { KEYS, PAD } from './parts/harmony';
import { BELLS, LEAD } from './parts/melody';
import { TEXTURE } from './parts/texture';

/** Values by row. */
export type Lane = Record<number, number>;

/** Eight bars. A part that is shorter loops within them. */
export interface PatternScore {
  name: string;
  parts: Partial<Record<TrackId, Part>>;
  /**
   * Lanes by parameter path. "macro.0" is the track's first macro, from 0 to 1. Level changes use
   * the EQ's output, so that no lane overrides a fader.
   */
  lanes?: Partial<Record<TrackId, Record<string, Lane>>>;
  repeats?: number;
}

const BUILD: Omit<PatternScore, 'name'> = {
  parts: {
    drums: DRUMS.build,
    break: BREAK.build,
    keys: KEYS.build,
    pad: PAD.build,
    lead: LEAD.build,
    bells: BELLS.fourteenRows,
    texture: TEXTURE.riser,
  },
  lanes: {
    drums: { 'macro.0': { 0: 0.2, 64: 0.4, 119: 0.8, 122: 0 }, 'fx.drums-eq.output': { 0: -2.5 } },
    break: { 'macro.0': { 0: 0.5, 112: 1 }, 'fx.break-eq.output': { 0: -2.5, 112: -0.5 } },
    pad: { 'macro.0': { 0: 0.4, 119: 1 } },
    lead: { 'macro.0': { 0: 0.35, 119: 0.9 }, 'macro.1': { 96: 0.33, 119: 0.8 } },
  },
};

const QUIET_BASS_LANES = { 'fx.bass-eq.output': { 0: 1.5 } };

const INTRO_PARTS = {
  drums: DRUMS.ticking,
  break: BREAK.twoBars,
  bass: BASS.distant,
  keys: KEYS.gentle,
  pad: PAD.main,
  lead: LEAD.hint,
  bells: BELLS.fourteenRows,
  texture: TEXTURE.rain,
};
const DROP_PARTS = {
  drums: DRUMS.drop,
  break: BREAK.rolling,
  bass: BASS.rolling,
  keys: KEYS.comping,
  pad: PAD.main,
};
const PEAK_PARTS = {
  ...DROP_PARTS,
  drums: DRUMS.driving,
  bells: BELLS.nineRows,
  texture: TEXTURE.sweep,
};
const PEAK_LANES = { pad: { 'macro.0': { 0: 0.7, 127: 0.85 } }, lead: { 'macro.0': { 0: 0.8 } } };

/** The patterns in the order of the arrangement. */
export const SONG: readonly PatternScore[] = [
  {
    name: 'Intro',
    parts: INTRO_PARTS,
    lanes: {
      break: { 'macro.0': { 0: 0.25, 16: 0.4, 31: 0.25 }, 'fx.break-eq.output': { 0: -2.5 } },
      bass: QUIET_BASS_LANES,
      pad: { 'macro.0': { 0: 0.25, 127: 0.5 } },
      lead: { 'macro.0': { 0: 0.35 }, 'macro.1': { 0: 0.8 } },
    },
  },
  {
    name: 'Platform',
    parts: { ...INTRO_PARTS, break: BREAK.steady, lead: LEAD.distant, bells: BELLS.twentyTwoRows },
    lanes: {
      break: { 'macro.0': { 0: 0.3, 127: 0.6 }, 'fx.break-eq.output': { 0: -2.5, 127: -1.5 } },
      bass: QUIET_BASS_LANES,
      pad: { 'macro.0': { 0: 0.5, 127: 0.4 } },
      lead: {
        'macro.0': { 0: 0.2, 127: 0.4 },
        'macro.1': { 0: 0.55 },
        'fx.lead-eq.output': { 0: -4 },
      },
    },
  },
  { name: 'Build', ...BUILD },
  {
    name: 'Drop',
    repeats: 2,
    parts: {
      ...DROP_PARTS,
      lead: LEAD.calls,
      bells: BELLS.fourteenRows,
      texture: TEXTURE.voiceChops,
    },
    lanes: { pad: { 'macro.0': { 0: 0.45, 127: 0.6 } }, lead: { 'macro.1': { 0: 0.7 } } },
  },
  {
    name: 'Theme',
    parts: { ...DROP_PARTS, lead: LEAD.theme, texture: TEXTURE.sweep },
  },
  {
    name: 'Answer',
    parts: {
      ...DROP_PARTS,
      drums: DRUMS.dropWithToms,
      lead: LEAD.answer,
      bells: BELLS.twentyTwoRows,
      texture: TEXTURE.sweep,
    },
    lanes: { lead: { 'macro.0': { 0: 0.65, 96: 0.8 }, 'macro.1': { 112: 0.33, 124: 0.9 } } },
  },
  {
    name: 'Breakdown',
    parts: {
      drums: DRUMS.lastCrash,
      keys: KEYS.ballad,
      pad: PAD.bridge,
      bells: BELLS.twentyTwoRows,
      texture: TEXTURE.choir,
    },
    lanes: {
      drums: { 'mixer.sendA': { 0: 0.6 } },
      pad: { 'macro.0': { 0: 0.75, 48: 0.3, 127: 0.5 } },
    },
  },
  {
    name: 'Tunnel',
    parts: {
      drums: DRUMS.halfTime,
      bass: BASS.bridge,
      keys: KEYS.ballad,
      pad: PAD.bridge,
      lead: LEAD.bridge,
      bells: BELLS.fourteenRows,
      texture: TEXTURE.choir,
    },
    lanes: {
      drums: { 'mixer.sendA': { 0: 0.3 } },
      bass: QUIET_BASS_LANES,
      pad: { 'macro.0': { 0: 0.5, 80: 0.75, 127: 0.45 } },
      lead: {
        'macro.0': { 0: 0.35, 80: 0.6, 127: 0.4 },
        'macro.1': { 0: 0.5 },
        'fx.lead-eq.output': { 0: -2 },
      },
    },
  },
  {
    name: 'Second build',
    parts: { ...BUILD.parts, bells: BELLS.nineRows },
    lanes: { ...BUILD.lanes, break: { ...BUILD.lanes?.break, 'macro.1': { 0: 0.9, 112: 0 } } },
  },
  {
    name: 'Second drop',
    repeats: 2,
    parts: {
      drums: DRUMS.driving,
      break: BREAK.chopped,
      bass: BASS.growling,
      keys: KEYS.stabs,
      bells: BELLS.nineRows,
      texture: TEXTURE.voiceChops,
    },
    lanes: { keys: { 'mixer.sendB': { 0: 0.35, 127: 0.55 }, 'macro.0': { 0: 0.7, 127: 1 } } },
  },
  {
    name: 'Full speed',
    parts: { ...PEAK_PARTS, break: BREAK.chopped, bass: BASS.growling, lead: LEAD.ornamented },
    lanes: PEAK_LANES,
  },
  {
    name: 'City lights',
    parts: {
      ...PEAK_PARTS,
      bass: BASS.lifting,
      keys: KEYS.bridge,
      pad: PAD.bridge,
      lead: LEAD.bridge,
      texture: TEXTURE.choir,
    },
    lanes: { ...PEAK_LANES, texture: { 'fx.texture-eq.output': { 0: -2 } } },
  },
  {
    name: 'Finale',
    parts: { ...PEAK_PARTS, drums: DRUMS.drivingWithToms, break: BREAK.chopped, lead: LEAD.finale },
    lanes: PEAK_LANES,
  },
  {
    name: 'Outro',
    parts: { ...INTRO_PARTS, drums: DRUMS.outro, break: BREAK.steady },
    lanes: {
      break: { 'macro.0': { 0: 0.9, 127: 0.1 }, 'fx.break-eq.output': { 0: -0.5, 127: -10 } },
      bass: QUIET_BASS_LANES,
      pad: { 'macro.0': { 0: 0.75, 127: 0.4 } },
      lead: { 'macro.0': { 0: 0.4 }, 'macro.1': { 0: 0.8 } },
    },
  },
  {
    name: 'Last stop',
    parts: {
      drums: DRUMS.lastCrash,
      bass: BASS.lastNote,
      keys: KEYS.lastChord,
      pad: PAD.lastChord,
      lead: LEAD.farewell,
      bells: BELLS.lastNotes,
      texture: TEXTURE.lastRain,
    },
    lanes: {
      drums: { 'mixer.sendA': { 0: 0.6 } },
      bass: { 'fx.bass-eq.output': { 0: 4, 40: -18 } },
      pad: { 'macro.0': { 0: 0.55, 88: 0 } },
      lead: { 'macro.0': { 0: 0.3 }, 'macro.1': { 0: 0.7 } },
      texture: { 'fx.texture-eq.output': { 48: 0, 104: -18 } },
    },
  },
];
