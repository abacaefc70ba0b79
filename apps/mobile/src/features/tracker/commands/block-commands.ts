import { noticeRaised } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { selectProject, selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import type { AppThunk, RootState } from '@/store/types';
import {
  clearBlock,
  copyBlock,
  deleteRows,
  fillBlock,
  formatCount,
  getIndexById,
  humanizeBlock,
  insertRows,
  interpolateBlock,
  pasteBlock,
  reverseBlock,
  transposeBlock,
  type BlockRange,
  type Fill,
  type HumanizeTarget,
  type PasteMode,
  type Project,
  type StepAddress,
  type StepBlock,
} from '@polyrow/project';

import {
  selectCurrentTrackLength,
  selectCursorAddress,
  selectGridRowCount,
  selectHasSelection,
  selectSelectionBounds,
} from '../selectors';
import { blockCopied, selectionChanged, sheetOpened } from '../tracker-slice';
import { moveCursorByRows } from './cursor-commands';
import { clearCursorField } from './field-commands';

/** What a command applies to while nothing is selected. */
type DefaultScope = 'step' | 'track';

export function selectBlockRange(state: RootState, defaultScope: DefaultScope): BlockRange {
  const { patternId, trackId, row } = selectCursorAddress(state);
  const bounds = selectSelectionBounds(state);
  if (bounds === null) {
    return defaultScope === 'step'
      ? { patternId, trackIds: [trackId], startRow: row, endRow: row + 1 }
      : { patternId, trackIds: [trackId], startRow: 0, endRow: selectCurrentTrackLength(state) };
  }
  const tracks = selectTracks(state).slice(bounds.firstTrackIndex, bounds.lastTrackIndex + 1);
  const trackIds = tracks.map(({ id }) => id);
  return { patternId, trackIds, startRow: bounds.firstRow, endRow: bounds.lastRow + 1 };
}

function getRangeOrigin({ patternId, trackIds: [trackId], startRow }: BlockRange): StepAddress {
  if (trackId === undefined) throw new Error('range.trackIds is empty');
  return { patternId, trackId, row: startRow };
}

function editBlock(
  label: string,
  defaultScope: DefaultScope,
  applyEdit: (project: Project, range: BlockRange) => void,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const range = selectBlockRange(getState(), defaultScope);
    const location = getRangeOrigin(range);
    return dispatch(editProject(label, (project) => applyEdit(project, range), { location }));
  };
}

function selectBlock(state: RootState): StepBlock {
  return copyBlock(selectProject(state), selectBlockRange(state, 'step'));
}

export function copySelection(): AppThunk {
  return (dispatch, getState) => {
    const block = selectBlock(getState());
    dispatch(blockCopied(block));
    dispatch(noticeRaised({ tone: 'info', title: `Copied ${formatCount(block.rowCount, 'row')}` }));
  };
}

export function cutSelection(): AppThunk {
  return (dispatch, getState) => {
    dispatch(blockCopied(selectBlock(getState())));
    dispatch(editBlock('Cut', 'step', clearBlock));
  };
}

/** Clears the selection, or else the cursor's field. */
export function clearSelection(): AppThunk {
  return (dispatch, getState) => {
    if (selectHasSelection(getState())) dispatch(editBlock('Clear', 'step', clearBlock));
    else dispatch(clearCursorField());
  };
}

/** Afterwards the selection covers the block; without one, the cursor moves below it. */
function placeBlock(
  label: string,
  origin: StepAddress,
  block: StepBlock,
  mode: PasteMode,
): AppThunk {
  return (dispatch, getState) => {
    const isPasted = dispatch(
      editProject(label, (project) => pasteBlock(project, origin, block, mode), {
        location: origin,
      }),
    );
    if (!isPasted) return;
    const tracks = selectTracks(getState());
    const trackIndex = getIndexById(tracks, origin.trackId);
    const omittedCount = trackIndex + block.columns.length - tracks.length;
    if (omittedCount > 0) {
      const title = `${formatCount(omittedCount, 'track')} did not fit past the last track.`;
      dispatch(noticeRaised({ tone: 'warning', title }));
    }
    if (!selectHasSelection(getState())) {
      dispatch(moveCursorByRows(block.rowCount));
      return;
    }
    const head = {
      trackIndex: trackIndex + block.columns.length - 1,
      row: origin.row + block.rowCount - 1,
    };
    dispatch(selectionChanged({ anchor: { trackIndex, row: origin.row }, head }));
  };
}

export function pasteClipboard(mode: PasteMode): AppThunk {
  return (dispatch, getState) => {
    const { clipboard } = getState().tracker;
    if (clipboard === null) {
      dispatch(noticeRaised({ tone: 'info', title: 'Copy some steps first.' }));
      return;
    }
    const origin = getRangeOrigin(selectBlockRange(getState(), 'step'));
    dispatch(placeBlock(mode === 'mix' ? 'Mix paste' : 'Paste', origin, clipboard, mode));
  };
}

/** Repeats the selection directly below itself and leaves the clipboard alone. */
export function duplicateSelection(): AppThunk {
  return (dispatch, getState) => {
    const range = selectBlockRange(getState(), 'step');
    if (range.endRow >= selectGridRowCount(getState())) {
      dispatch(noticeRaised({ tone: 'warning', title: 'There are no rows below to fill.' }));
      return;
    }
    const origin = { ...getRangeOrigin(range), row: range.endRow };
    dispatch(placeBlock('Duplicate', origin, selectBlock(getState()), 'replace'));
  };
}

export function insertSelectedRows(): AppThunk<boolean> {
  return editBlock('Insert row', 'step', insertRows);
}

export function deleteSelectedRows(): AppThunk<boolean> {
  return editBlock('Delete row', 'step', deleteRows);
}

export function transposeSelection(semitones: number): AppThunk<boolean> {
  return editBlock('Transpose', 'step', (project, range) =>
    transposeBlock(project, range, semitones),
  );
}

export function interpolateSelection(): AppThunk<boolean> {
  return editBlock('Interpolate', 'track', interpolateBlock);
}

export function reverseSelection(): AppThunk<boolean> {
  return editBlock('Reverse', 'track', reverseBlock);
}

export function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}

export function humanizeSelection(target: HumanizeTarget): AppThunk<boolean> {
  return editBlock(`Humanize ${target}`, 'track', (project, range) =>
    humanizeBlock(project, range, target, createSeed()),
  );
}

/** Fill writes into the selected track, so that track must be one of the selection's. */
export function openFillSheet(): AppThunk {
  return (dispatch, getState) => {
    const range = selectBlockRange(getState(), 'track');
    if (!range.trackIds.includes(selectCursorAddress(getState()).trackId))
      dispatch(trackSelected(getRangeOrigin(range).trackId));
    dispatch(sheetOpened('fill'));
  };
}

/** A note belongs to one instrument, so only the selected track's part of a selection is filled. */
export function fillSelection(fill: Fill): AppThunk<boolean> {
  return (dispatch, getState) => {
    const trackIds = [selectCursorAddress(getState()).trackId];
    const range = { ...selectBlockRange(getState(), 'track'), trackIds };
    const location = getRangeOrigin(range);
    return dispatch(
      editProject('Fill', (project) => fillBlock(project, range, fill), { location }),
    );
  };
}
