import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { selectTracks } from '@/features/project/selectors';
import { AddTrackSheet } from '@/features/tracks/components/AddTrackSheet';
import { useAppSelector } from '@/store/hooks';
import { clampValue, LIMITS } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { TileButton, useBoundedDeferredValue, useMeasuredSize } from '@polyrow/ui';

import { ChannelStrip, STRIP_WIDTHS, type StripDetail } from './ChannelStrip';

const GAP = spacing.xxs;
const MARGIN = spacing.xs;
const SCROLL_REPORT_INTERVAL_MS = 50;

/** The strips share the width. When they do not fit, half a strip shows that the row scrolls. */
function getStripWidth(rowWidth: number, trackCount: number, minWidth: number): number {
  const availableWidth = rowWidth - 2 * MARGIN + GAP;
  const capacity = availableWidth / (minWidth + GAP);
  const shownCount = trackCount <= capacity ? trackCount : Math.floor(capacity - 0.5) + 0.5;
  return clampValue(availableWidth / shownCount - GAP, minWidth, STRIP_WIDTHS.max);
}

/** Returns props for the row, which then scrolls to a selected strip that is wholly out of view. */
function useRevealedStrip(stripIndex: number, stripWidth: number, rowWidth: number) {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<ScrollView>(null);
  const scrollX = useRef(0);

  useEffect(() => {
    const stripX = MARGIN + stripIndex * (stripWidth + GAP);
    // A partly shown strip stays, because a finger may be on its fader.
    const isShown = stripX + stripWidth > scrollX.current && stripX < scrollX.current + rowWidth;
    if (stripIndex === -1 || isShown) return;
    ref.current?.scrollTo({
      x: Math.max(0, stripX - (rowWidth - stripWidth) / 2),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, rowWidth, stripIndex, stripWidth]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    scrollX.current = nativeEvent.contentOffset.x;
  };
  return { ref, onScroll, scrollEventThrottle: SCROLL_REPORT_INTERVAL_MS };
}

interface StripRowProps {
  detail: StripDetail;
  /** Null while a bus is selected. */
  selectedTrackId: string | null;
  onSelect: (trackId: string) => void;
}

export function StripRow({ detail, selectedTrackId, onSelect }: StripRowProps) {
  const tracks = useAppSelector(selectTracks);
  const [size, onLayout] = useMeasuredSize();
  // An upright phone's row is as wide as the window, so its strips need no second render.
  const windowWidth = useWindowDimensions().width;
  const [isAddingTrack, setIsAddingTrack] = useState(false);
  const minWidth = detail === 'full' ? STRIP_WIDTHS.minFull : STRIP_WIDTHS.min;
  const rowWidth = size.width || windowWidth;
  // Deferred, because a new or deleted track resizes every strip.
  const stripWidth = getStripWidth(rowWidth, useBoundedDeferredValue(tracks.length), minWidth);
  const scrollProps = useRevealedStrip(
    tracks.findIndex(({ id }) => id === selectedTrackId),
    stripWidth,
    rowWidth,
  );
  // Deferred, because the first solo dims every other strip.
  const hasSolo = useBoundedDeferredValue(tracks.some((track) => track.solo));

  const strips = tracks.map((track, trackIndex) => (
    <ChannelStrip
      key={track.id}
      track={track}
      trackIndex={trackIndex}
      width={stripWidth}
      detail={detail}
      isSelected={track.id === selectedTrackId}
      isSilent={track.muted || (hasSolo && !track.solo)}
      onSelect={onSelect}
    />
  ));
  const addTile = tracks.length < LIMITS.trackCount && (
    <TileButton
      label="Add track"
      variant="add"
      onPress={() => setIsAddingTrack(true)}
      style={styles.addTile}
    />
  );

  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {strips}
      {addTile}
      <AddTrackSheet isOpen={isAddingTrack} onClose={() => setIsAddingTrack(false)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  content: { gap: GAP, paddingHorizontal: MARGIN },
  addTile: { width: sizes.touchTarget, marginLeft: GAP },
});
