import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';

import type { ParameterControl } from './useParameterControl';

/** Makes a graph's drag one undo step, during which it overrides the lanes of the controls. */
export function useGraphGesture(controls: readonly (ParameterControl | null)[]) {
  const { gestureProps, getGestureId } = useProjectEditor();
  return {
    /** Pass its result to each control's setValue. */
    getGestureId,
    gestureProps: {
      onChangeStart() {
        gestureProps.onChangeStart();
        for (const control of controls) control?.controlProps.onChangeStart();
      },
      onChangeEnd() {
        for (const control of controls) control?.controlProps.onChangeEnd();
        gestureProps.onChangeEnd();
      },
    },
  };
}
