import {
  useParameterControl,
  type ParameterControl,
} from '@/features/parameters/hooks/useParameterControl';
import { useAppSelector } from '@/store/hooks';
import { getInstrumentParameterPath } from '@polyrow/project';

import { selectCurrentTrackId } from '../selectors';

/** A parameter of the selected track's synth; null when its engine lacks the parameter. */
export function useSynthControl(parameterId: string): ParameterControl | null {
  return useParameterControl(
    useAppSelector(selectCurrentTrackId),
    getInstrumentParameterPath(parameterId),
  );
}

export function useSynthValue(parameterId: string): number {
  return useSynthControl(parameterId)?.value ?? 0;
}
