import { notesSelected } from '@/features/piano-roll/piano-roll-slice';
import { selectHasNoteSelection } from '@/features/piano-roll/selectors';
import { selectCurrentTab } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';

import { selectHasSelection, selectIsRollOpen } from '../selectors';
import { rollVisibilityChanged, selectionChanged } from '../tracker-slice';

/** Ends a selection, or else closes the piano roll. Returns false when there is neither. */
export function leaveEditorMode(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    if (selectCurrentTab(state) !== 'pattern') return false;
    if (selectHasSelection(state)) dispatch(selectionChanged(null));
    else if (selectHasNoteSelection(state)) dispatch(notesSelected([]));
    else if (selectIsRollOpen(state)) dispatch(rollVisibilityChanged(false));
    else return false;
    return true;
  };
}
