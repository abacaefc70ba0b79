import { randomUUID } from 'expo-crypto';

import { openPattern } from '@/features/playback/transport-commands';
import { editProject } from '@/features/project/edit-project';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import { addPattern, duplicatePattern } from '@polyrow/project';

/** Adds an empty pattern or a copy of the current one, and shows it. Returns false at the limit. */
export function createAndOpenPattern(content: 'empty' | 'copy'): AppThunk<boolean> {
  return (dispatch, getState) => {
    const sourceId = selectCurrentPattern(getState()).id;
    const patternId = randomUUID();
    const isAdded = dispatch(
      content === 'empty'
        ? editProject('New pattern', (project) => addPattern(project, patternId, sourceId))
        : editProject('Duplicate pattern', (project) =>
            duplicatePattern(project, sourceId, patternId),
          ),
    );
    if (isAdded) dispatch(openPattern(patternId));
    return isAdded;
  };
}
