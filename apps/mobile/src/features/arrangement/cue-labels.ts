import type { CueBoundary } from '@polyrow/contracts';

export const CUE_BOUNDARY_LABELS: Record<CueBoundary, string> = {
  pattern: 'Pattern end',
  bar: 'Next bar',
  beat: 'Next beat',
  row: 'Next row',
};
