import type { Cue, CueBoundary } from '@polyrow/contracts';

import { NO_KEY, type KeyRegistry } from './key-registry';
import type { NativeCue } from './specs/AudioEngine.nitro';

// Both follow the enumerations in cpp/transport/TransportTypes.hpp.
const CUE_KINDS = ['none', 'section', 'pattern', 'row'] as const;
const CUE_BOUNDARIES: readonly CueBoundary[] = ['pattern', 'bar', 'beat', 'row'];

export function encodeCue(cue: Cue | null, keys: KeyRegistry): NativeCue {
  const kind = CUE_KINDS.indexOf(cue?.kind ?? 'none');
  if (cue === null) return { kind, target: NO_KEY, boundary: 0 };
  if (cue.kind === 'row')
    return { kind, target: cue.row, boundary: CUE_BOUNDARIES.indexOf('beat') };
  return {
    kind,
    target: keys.getKey(cue.kind === 'section' ? cue.sectionId : cue.patternId),
    boundary: CUE_BOUNDARIES.indexOf(cue.boundary),
  };
}

export function decodeCue(cue: NativeCue, keys: KeyRegistry): Cue | null {
  const kind = CUE_KINDS[cue.kind];
  if (kind === 'row') return { kind, row: cue.target };
  const id = keys.getId(cue.target);
  const boundary = CUE_BOUNDARIES[cue.boundary];
  if (id === null || boundary === undefined) return null;
  if (kind === 'section') return { kind, sectionId: id, boundary };
  return kind === 'pattern' ? { kind, patternId: id, boundary } : null;
}
