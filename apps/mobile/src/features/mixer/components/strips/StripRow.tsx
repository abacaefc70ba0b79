import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { selectTracks } from '@/features/project/selectors';
import { AddTrackSheet } from '@/features/tracks/components/AddTrackSheet';
import { useAppSelector } from '@/store/hooks';
import { clampValue, LIMITS } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { TileButton, useMeasuredSize } from '@polyrow/ui';

import { ChannelStrip, STRIP_WIDTHS, type StripDetail } from './ChannelStrip';

const GAP = spacing.xxs;
const MARGIN = spacing.xs;

/** The strips share the width. When they do not fit, half a strip shows that the row scrolls. */
function getStripWidth(rowWidth: number, trackCount: number, minWidth: number): number {
  const availableWidth = rowWidth - 2 * MARGIN + GAP;
  const capacity = availableWidth / (minWidth + GAP);
  const shownCount = trackCount <= capacity ? trackCount : Math.floor(capacity - 0.5) + 0.5;
  return clampValue(availableWidth / shownCount - GAP, minWidth, STRIP_WIDTHS.max);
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
  const hasSolo = tracks.some((track) => track.solo);

  const strips = tracks.map((track, trackIndex) => (
    <ChannelStrip
      key={track.id}
      track={track}
      trackIndex={trackIndex}
      width={getStripWidth(size.width || windowWidth, tracks.length, minWidth)}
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
