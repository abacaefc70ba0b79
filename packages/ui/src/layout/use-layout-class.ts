import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@polyrow/theme';

/** `compact` is an upright phone, `short` a phone in landscape, `wide` a tablet or desktop. */
export type LayoutClass = 'compact' | 'short' | 'wide';

export function getLayoutClass(width: number, height: number): LayoutClass {
  if (width > height && height < breakpoints.shortHeight) return 'short';
  return width >= breakpoints.wideWidth ? 'wide' : 'compact';
}

export function useLayoutClass(): LayoutClass {
  const { width, height } = useWindowDimensions();
  return getLayoutClass(width, height);
}

/** True when few lines of text fit: on a phone in landscape, or on a small one with large text. */
export function useIsLowWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < breakpoints.shortHeight;
}
