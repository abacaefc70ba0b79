/** An instrument as the native factory takes it. */
export interface CompiledInstrument {
  /** "sampler" or a synth engine. */
  type: string;
  /** In catalog order. A change reaches the sounding voices. */
  parameters: Float32Array;
  /** Settings that need a new instance when they change; the layout belongs to the type. */
  structure: Float64Array;
  /** The samples that structure refers to by index. */
  sampleIds: string[];
}

/** The parts of a compiled project that changed, applied together at one block boundary. */
export interface EngineUpdate {
  instruments?: Record<string, CompiledInstrument>;
}
