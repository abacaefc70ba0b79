import type { FillRhythm } from '@polyrow/project';

export interface FillPreset {
  name: string;
  rhythm: Extract<FillRhythm, { kind: 'interval' }>;
  /** Matches the names of the samples that usually play this rhythm. */
  sampleNamePattern: RegExp;
}

function definePreset(
  name: string,
  intervalRows: number,
  offsetRows: number,
  sampleNamePattern: RegExp,
): FillPreset {
  return { name, rhythm: { kind: 'interval', intervalRows, offsetRows }, sampleNamePattern };
}

export function listFillPresets(rowsPerBeat: number): FillPreset[] {
  const halfBeatRows = Math.ceil(rowsPerBeat / 2);
  return [
    definePreset('Beats', rowsPerBeat, 0, /kick|\bbd/i),
    definePreset('Backbeat', 2 * rowsPerBeat, rowsPerBeat, /snare|clap|snap|\bsd/i),
    definePreset('Offbeats', rowsPerBeat, halfBeatRows % rowsPerBeat, /open/i),
    definePreset('Eighths', halfBeatRows, 0, /hat|ride|shaker|\bhh/i),
  ];
}

/** The usual rhythm of a drum, going by its sample's name. */
export function findUsualRhythm(sampleName: string, rowsPerBeat: number): FillRhythm | undefined {
  return listFillPresets(rowsPerBeat).find(({ sampleNamePattern }) =>
    sampleNamePattern.test(sampleName),
  )?.rhythm;
}
