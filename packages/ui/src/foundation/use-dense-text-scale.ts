import { useWindowDimensions } from 'react-native';

import { fontScaleLimits } from '@polyrow/theme';

/** The system's text scale from 1 to the dense limit, for layouts that grow with their text. */
export function useDenseTextScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), fontScaleLimits.dense);
}
