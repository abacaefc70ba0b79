import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size (zero before its first layout) and the `onLayout` handler that tracks it. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    // A hidden view reports no size. Keeping the last one saves a render when it is shown again.
    const isHidden = width === 0 && height === 0;
    if (!isHidden && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
