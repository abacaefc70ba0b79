import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { getEffectParameterPath } from '@polyrow/project';

/** The two parameters that one handle of a graph sets. */
export function usePointControl(trackId: string, slotId: string, xId: string, yId: string) {
  const x = useParameterControl(trackId, getEffectParameterPath(slotId, xId));
  const y = useParameterControl(trackId, getEffectParameterPath(slotId, yId));
  return {
    startChange() {
      x?.controlProps.onChangeStart();
      y?.controlProps.onChangeStart();
    },
    /** One gestureId for both makes the drag one undo step. */
    setValues(xValue: number, yValue: number, gestureId: string | undefined) {
      x?.setValue(xValue, gestureId);
      y?.setValue(yValue, gestureId);
    },
    endChange() {
      x?.controlProps.onChangeEnd();
      y?.controlProps.onChangeEnd();
    },
  };
}
