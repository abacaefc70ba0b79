import { createStep, type Project } from '../../model';
import { transformBlock, type BlockRange } from './blocks';
import { createChord } from './note-edits';
import { createRandomSource } from './random-source';
import { findStep } from './step-access';

export type FillRhythm =
  | { kind: 'interval'; intervalRows: number; offsetRows: number }
  /** hitCount hits spread as evenly as possible over each cycle. */
  | { kind: 'euclidean'; hitCount: number; cycleRows: number; offsetRows: number }
  | { kind: 'random'; probability: number; seed: number };

export interface Fill {
  rhythm: FillRhythm;
  note: number;
  velocity: number;
  /** True for kits: the note joins other notes on its rows instead of replacing them. */
  isLayered: boolean;
}

function getPhase(row: number, offsetRows: number, cycleRows: number): number {
  return (((row - offsetRows) % cycleRows) + cycleRows) % cycleRows;
}

function createHitTest(rhythm: FillRhythm): (row: number) => boolean {
  switch (rhythm.kind) {
    case 'interval':
      return (row) => getPhase(row, rhythm.offsetRows, rhythm.intervalRows) === 0;
    case 'euclidean': {
      const { hitCount, cycleRows, offsetRows } = rhythm;
      return (row) => (getPhase(row, offsetRows, cycleRows) * hitCount) % cycleRows < hitCount;
    }
    case 'random': {
      const getRandom = createRandomSource(rhythm.seed);
      return () => getRandom() < rhythm.probability;
    }
  }
}

/** One flag for each of rowCount rows. */
export function listFillHits(rhythm: FillRhythm, rowCount: number): boolean[] {
  const isHit = createHitTest(rhythm);
  return Array.from({ length: rowCount }, (_, row) => isHit(row));
}

/** The note leaves the range's other rows, so that filling again replaces its rhythm. */
export function fillBlock(project: Project, range: BlockRange, fill: Fill): void {
  const hits = listFillHits(fill.rhythm, range.endRow - range.startRow);
  transformBlock(project, range, ({ steps, endRow }) =>
    hits.slice(0, Math.max(0, endRow - range.startRow)).map((isHit, offset) => {
      const row = range.startRow + offset;
      const step = findStep(steps, row) ?? createStep({ row });
      if (!isHit) {
        const notes = step.notes.filter((note) => note !== fill.note);
        return notes.length === step.notes.length ? step : { ...step, notes };
      }
      const keptNotes = fill.isLayered ? step.notes : [];
      return {
        ...step,
        notes: createChord([...keptNotes, fill.note]),
        velocity: keptNotes.length > 0 ? step.velocity : fill.velocity,
        noteOff: false,
      };
    }),
  );
}
