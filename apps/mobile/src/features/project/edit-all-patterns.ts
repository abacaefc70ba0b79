import { produce } from 'immer';

import type { AppThunk } from '@/store/types';
import type { Pattern, Project } from '@polyrow/project';

import { editProject, type EditOptions } from './edit-project';
import { commitPendingEdit, getPendingEdit, setPendingEdit } from './pending-edit';
import { selectProject } from './selectors';
import { createTimeSlicer, yieldToScheduler } from './time-slicer';

const BATCH_PATTERN_COUNT = 4;

type ApplyEdit = (project: Project) => void;

/** All batches but the first, which the commit edits. */
function listLaterBatches(patterns: Pattern[]): Pattern[][] {
  const batches: Pattern[][] = [];
  for (let start = BATCH_PATTERN_COUNT; start < patterns.length; start += BATCH_PATTERN_COUNT) {
    batches.push(patterns.slice(start, start + BATCH_PATTERN_COUNT));
  }
  return batches;
}

/** Null when applyEdit throws. The commit then repeats it, and reports the error. */
function editBatch(project: Project, patterns: Pattern[], applyEdit: ApplyEdit): Pattern[] | null {
  try {
    return produce({ ...project, patterns }, (draft) => void applyEdit(draft)).patterns;
  } catch {
    return null;
  }
}

/** Applies applyEdit without the last patterns, then appends editedTail in their place. */
function finishEdit(draft: Project, editedTail: Pattern[], applyEdit: ApplyEdit): void {
  draft.patterns.length -= editedTail.length;
  applyEdit(draft);
  draft.patterns.push(...editedTail);
}

/**
 * Like editProject, for an edit that rewrites steps in the whole song. It edits the patterns in
 * batches, in time slices, and commits them as one change. applyEdit runs once per batch, so it
 * must be deterministic and treat each pattern independently. It must not remove a track or a
 * pattern, which the edit that interrupts it could still address.
 */
export function editAllPatterns(
  label: string,
  applyEdit: ApplyEdit,
  options: EditOptions = {},
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { gestureId } = options;
    // A held stepper repeats the same edit until it shows the new value.
    if (gestureId !== undefined && getPendingEdit()?.gestureId === gestureId) return false;
    commitPendingEdit();

    const project = selectProject(getState());
    const editedTail: Pattern[] = [];
    let isApplied = false;
    function commit() {
      if (getState().project.current !== project) return;
      const applyRemainingEdit = (draft: Project) => finishEdit(draft, editedTail, applyEdit);
      isApplied = dispatch(editProject(label, applyRemainingEdit, options));
    }
    setPendingEdit({ gestureId, commit });

    const isPending = () => getPendingEdit()?.commit === commit;
    const yieldIfDue = createTimeSlicer();
    for (const batch of listLaterBatches(project.patterns).reverse()) {
      const editedBatch = isPending() ? editBatch(project, batch, applyEdit) : null;
      if (editedBatch === null) break;
      editedTail.unshift(...editedBatch);
      await yieldIfDue();
    }
    // The commit renders, so it gets a task of its own.
    if (editedTail.length > 0) await yieldToScheduler();
    if (isPending()) commitPendingEdit();
    return isApplied;
  };
}
