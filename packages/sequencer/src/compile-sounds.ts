import type { EngineUpdate, RoutedInstrument } from '@polyrow/contracts';
import type { Instrument, Project } from '@polyrow/project';

import { diffById } from './diff-by-id';
import { compileInstrument } from './instruments/compile-instrument';

function compileRoutedInstrument(instrument: Instrument, project: Project): RoutedInstrument {
  const sampler = instrument.type === 'sampler' ? instrument.state : null;
  return {
    ...compileInstrument(instrument, project),
    id: instrument.id,
    zoneCount: sampler?.zones.length ?? 0,
    sliceCount: sampler?.slices.length ?? 0,
    bypassTrackEffects: instrument.bypassTrackEffects,
  };
}

export function compileInstrumentChanges(previous: Project | null, project: Project): EngineUpdate {
  const { changes, removedIds } = diffById(previous?.instruments ?? [], project.instruments);
  const changed = new Set(changes.map(({ item }) => item));
  // A sampler also depends on its samples' lengths and rates.
  if (previous?.samples !== project.samples) {
    for (const instrument of project.instruments) {
      if (instrument.type === 'sampler') changed.add(instrument);
    }
  }
  if (changed.size === 0 && removedIds.length === 0) return {};
  return {
    removedInstrumentIds: removedIds,
    instruments: [...changed].map((instrument) => compileRoutedInstrument(instrument, project)),
  };
}

export function compileSampleChanges(
  previous: Project | null,
  project: Project,
  samplesDirectory: string,
): EngineUpdate {
  if (previous?.samples === project.samples) return {};
  const { changes, removedIds } = diffById(previous?.samples ?? [], project.samples);
  return {
    removedSampleIds: removedIds,
    // A new name needs no second decoding.
    samples: changes
      .filter(({ item, previous: old }) => item.fileName !== old?.fileName)
      .map(({ item }) => ({ id: item.id, path: `${samplesDirectory}/${item.fileName}` })),
  };
}
