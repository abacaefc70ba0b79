export { createSequencer, type Sequencer } from './create-sequencer';
export { compileInstrument } from './instruments/compile-instrument';
