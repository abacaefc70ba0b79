import { useWindowDimensions } from 'react-native';

import { getLayoutClass } from '@polyrow/ui';

const MIN_TALL_PHONE_HEIGHT = 760;

/**
 * `lowPhone` and `landscapePhone` fit the engine and the scope in one row, to leave room for knobs.
 * `panel` shows every section at once, without tabs.
 */
export type SynthLayout = 'phone' | 'lowPhone' | 'landscapePhone' | 'panel';

export function useSynthLayout(): SynthLayout {
  const { width, height } = useWindowDimensions();
  switch (getLayoutClass(width, height)) {
    case 'compact':
      return height >= MIN_TALL_PHONE_HEIGHT ? 'phone' : 'lowPhone';
    case 'short':
      return 'landscapePhone';
    case 'wide':
      return 'panel';
  }
}
