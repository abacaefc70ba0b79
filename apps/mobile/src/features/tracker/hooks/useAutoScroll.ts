import { useEffect, useEffectEvent } from 'react';
import { scrollTo, useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';

import { selectIsPlaying } from '@/features/playback/selectors';
import { useAppSelector } from '@/store/hooks';
import type { Size } from '@polyrow/ui';

import { getRevealOffset, type ColumnLayout } from '../grid-layout';
import { selectCursorRow } from '../selectors';
import type { GridPosition } from '../tracker-slice';
import { useGridMetrics } from './useGridMetrics';
import type { GridScroll } from './useGridScroll';
import { usePlayheadRow } from './usePlayheadRow';

const PAGE_ALIGNMENT_ROWS = 4;

/**
 * Keeps the cursor, the moving end of the selection and the followed playhead in view.
 * fieldEnd is the right edge of the cursor's field within its column.
 */
export function useAutoScroll(
  scroll: GridScroll,
  columns: ColumnLayout[],
  trackIndex: number,
  viewport: Size,
  fieldEnd: number,
): void {
  const { rowHeight, trackWidth } = useGridMetrics();
  const { verticalRef, horizontalRef, offsetX, offsetY, isFollowSuspended } = scroll;
  const cursor = useAppSelector((state) => state.tracker.cursor);
  const cursorRow = useAppSelector(selectCursorRow);
  const selectionHead = useAppSelector((state) => state.tracker.selection?.head);
  const isPlaying = useAppSelector(selectIsPlaying);
  const isFollowing = useAppSelector((state) => state.settings.isFollowingPlayhead);
  const isAnimated = !useReducedMotion();
  const playheadRow = usePlayheadRow(trackIndex);

  const revealTrack = useEffectEvent((index: number) => {
    const column = columns[index];
    if (column === undefined || viewport.width === 0) return;
    // A neighbour stays in view on each side, one tap away. A selection shows only its edge.
    const neighborWidth = selectionHead ? trackWidth / 3 : trackWidth;
    const margin = Math.min(neighborWidth, Math.max(0, viewport.width - column.width) / 2);
    const end = column.left + column.width + margin;
    // Where the column is wider than the viewport, its start gives way to the cursor's field.
    const hiddenWidth = index === trackIndex ? Math.max(0, fieldEnd - viewport.width) : 0;
    const start = column.left - margin + hiddenWidth;
    const x = getRevealOffset(offsetX.get(), viewport.width, start, end);
    horizontalRef.current?.scrollTo({ x, animated: isAnimated });
  });

  const revealCell = useEffectEvent((cell: GridPosition) => {
    if (viewport.height === 0) return;
    const top = cell.row * rowHeight;
    const y = getRevealOffset(offsetY.get(), viewport.height, top - rowHeight, top + 2 * rowHeight);
    verticalRef.current?.scrollTo({ y, animated: false });
    revealTrack(cell.trackIndex);
  });

  const revealCursor = useEffectEvent(() => revealCell({ trackIndex, row: cursorRow }));

  // Keys write at the cursor once playback stops, so the view returns from the playhead's page.
  const leavePlayhead = useEffectEvent(() => {
    if (!isPlaying && isFollowing && !isFollowSuspended.get())
      revealCell({ trackIndex, row: cursorRow });
  });

  useEffect(() => revealTrack(trackIndex), [trackIndex, viewport.width]);
  useEffect(() => revealCursor(), [cursor, cursorRow, trackIndex, viewport.height, rowHeight]);
  useEffect(() => leavePlayhead(), [isPlaying]);
  useEffect(() => {
    if (selectionHead) revealCell(selectionHead);
  }, [selectionHead]);

  useEffect(() => isFollowSuspended.set(true), [cursor, selectionHead, isFollowSuspended]);
  useEffect(() => isFollowSuspended.set(false), [isPlaying, isFollowing, isFollowSuspended]);

  // The view turns by pages: rows that scroll continuously cannot be read or tapped.
  const visibleRows = Math.round(viewport.height / rowHeight);
  const pageRows = Math.max(1, visibleRows - (visibleRows % PAGE_ALIGNMENT_ROWS));
  useAnimatedReaction(
    () => playheadRow.get(),
    (row, previousRow) => {
      const isActive = isFollowing && visibleRows > 0 && !isFollowSuspended.get();
      if (!isActive || row < 0 || row === previousRow) return;
      const rowInView = row - offsetY.get() / rowHeight;
      if (rowInView < 0 || rowInView >= pageRows)
        scrollTo(verticalRef, 0, (row - (row % pageRows)) * rowHeight, false);
    },
  );
}
