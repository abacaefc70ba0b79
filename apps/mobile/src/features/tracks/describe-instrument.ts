import {
  formatCount,
  formatListNumber,
  type Instrument,
  type Project,
  type SynthEngine,
} from '@polyrow/project';

const SYNTH_DESCRIPTIONS: Record<SynthEngine, string> = {
  macro: 'Macro synth',
  poly2: 'Poly synth',
  pd: 'Phase synth',
  sub: 'Subtractive synth',
  resonator: 'Resonator',
  grain: 'Grain synth',
};

export function describeSynthEngine(engine: SynthEngine): string {
  return SYNTH_DESCRIPTIONS[engine];
}

export function describeInstrument(instrument: Instrument): string {
  if (instrument.type === 'synth') return describeSynthEngine(instrument.state.engine);
  if (instrument.type === 'plugin') return 'Plug-in';
  return `Sampler · ${formatCount(instrument.state.zones.length, 'sample')}`;
}

export function getInstrumentNumber(project: Project, instrumentId: string): string {
  return formatListNumber(
    project.instruments.findIndex((instrument) => instrument.id === instrumentId),
  );
}
