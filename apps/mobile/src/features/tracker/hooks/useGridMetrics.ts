import { useDenseTextScale } from '@polyrow/ui';

import { getGridMetrics, type GridMetrics } from '../grid-metrics';

export function useGridMetrics(): GridMetrics {
  return getGridMetrics(useDenseTextScale());
}
