/** A hosted plug-in, in place of a built-in instrument or effect. */
export interface CompiledPlugin {
  instanceId: string;
  componentId: string;
  stateBlob: string;
  /** In the order of its owner's parameters. */
  parameterIds: string[];
}

/** An instrument as the native factory takes it. */
export interface CompiledInstrument {
  /** "sampler", "plugin" or a synth engine. */
  type: string;
  /** In catalog order. A change reaches the sounding voices. */
  parameters: Float32Array;
  /** Settings that need a new instance when they change; the layout belongs to the type. */
  structure: Float64Array;
  /** The samples that structure refers to by index. */
  sampleIds: string[];
  plugin?: CompiledPlugin;
}

/** An instrument with what the transport and the mixer need to know about it. */
export interface RoutedInstrument extends CompiledInstrument {
  id: string;
  zoneCount: number;
  sliceCount: number;
  bypassTrackEffects: boolean;
}

export interface CompiledSample {
  id: string;
  path: string;
}

export interface CompiledEffect {
  id: string;
  type: string;
  /** In catalog order. */
  parameters: Float32Array;
  sidechainTrackId: string | null;
  plugin?: CompiledPlugin;
}

export interface CompiledChannel {
  /** Bypassed slots are left out. */
  effects: CompiledEffect[];
  /** Volume in decibels, pan, send A and send B. */
  fader: Float32Array;
}

/** Pairs of x and y, sorted by x. Linear between points, constant before and after them. */
export type Polyline = Float32Array;

export const CONTROL_TARGET_KINDS = ['instrument', 'effect', 'mixer', 'macro'] as const;

/** A parameter that a lane or a macro of the track drives. */
export interface CompiledControl {
  path: string;
  targetKind: (typeof CONTROL_TARGET_KINDS)[number];
  slotId: string | null;
  /** The index in the target's catalog, in the fader or among the macros. */
  parameterIndex: number;
  isStepped: boolean;
  /** The value by track row; empty without a lane. */
  lane: Polyline;
  /** The value by macro position, for each macro that targets the parameter. */
  macroMappings: { macroIndex: number; values: Polyline }[];
}

export interface CompiledMacro {
  path: string;
  value: number;
}

export interface CompiledCcLane {
  controller: number;
  /** The value by track row. */
  values: Polyline;
}

export interface CompiledMidiOutput {
  endpointId: string;
  /** From 1 to 16. */
  channel: number;
  bank: number | null;
  program: number | null;
  ccLanes: CompiledCcLane[];
}

export interface CompiledTrack extends CompiledChannel {
  id: string;
  instrumentId: string | null;
  lengthRows: number;
  /** Pairs of offsetRows and velocityScale; empty when the track follows the swing. */
  groove: Float32Array;
  macros: CompiledMacro[];
  controls: CompiledControl[];
  midiOutput: CompiledMidiOutput | null;
  /** Its notes play no instrument, not even one that a step names. */
  isMidiOnly: boolean;
}

/** What changed of one track in one pattern. */
export interface ClipChange {
  trackId: string;
  /** Null uses the track's length. */
  lengthRows: number | null;
  /** Pairs of a step field and its value, for the changed rows only. */
  steps: Float32Array;
  /** The instruments that steps refers to by index. */
  instrumentIds: string[];
  /** By control index; an empty one leaves the track's lane in force. Null when unchanged. */
  lanes: Polyline[] | null;
  /** Each replaces the track's lane of its controller. Null when unchanged. */
  ccLanes: CompiledCcLane[] | null;
}

export interface PatternChange {
  id: string;
  rowCount: number;
  rowsPerBeat: number;
  clips: ClipChange[];
}

export interface CompiledSection {
  id: string;
  patternId: string;
  repeatCount: number;
  bpm: number;
  startSeconds: number;
  mutedTrackIds: string[];
}

export interface CompiledSong {
  bpm: number;
  /** The delay of odd rows. */
  swingRows: number;
  /** An unsigned 32-bit integer. */
  lockedRandomSeed: number | null;
  durationSeconds: number;
  sections: CompiledSection[];
}

export interface CompiledNoteTable {
  entriesPerRow: number;
  loopStartIndex: number | null;
  /** Pairs of semitones and gain. */
  entries: Float32Array;
}

/**
 * The parts of a compiled project that changed, applied together at one block boundary.
 * A missing field means no change.
 */
export interface EngineUpdate {
  /** Stops playback and discards the previous project first. */
  isReset?: boolean;
  song?: CompiledSong;
  noteTables?: CompiledNoteTable[];
  samples?: CompiledSample[];
  removedSampleIds?: string[];
  instruments?: RoutedInstrument[];
  removedInstrumentIds?: string[];
  /** The changed tracks; present together with trackOrder. */
  tracks?: CompiledTrack[];
  /** Every track, in project order, with mute and solo resolved. */
  trackOrder?: { id: string; isAudible: boolean }[];
  /** Return A, return B and the master. */
  buses?: CompiledChannel[];
  patterns?: PatternChange[];
  removedPatternIds?: string[];
}
