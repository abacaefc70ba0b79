import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectOpenSheet } from '../selectors';
import { sheetClosed, type TrackerSheet } from '../tracker-slice';

/** The props that open and close one of the tracker's sheets. */
export function useTrackerSheet(sheet: TrackerSheet) {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => selectOpenSheet(state) === sheet);
  return { isOpen, onClose: () => void dispatch(sheetClosed(sheet)) };
}
