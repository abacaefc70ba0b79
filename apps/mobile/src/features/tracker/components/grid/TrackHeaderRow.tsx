import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { scrollTo, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAppDispatch } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, DeferredRender, Icon, PressableBase } from '@polyrow/ui';

import { requestNewTrack } from '../../commands/track-commands';
import { getColumnsWidth, type ColumnLayout } from '../../grid-layout';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import type { GridScroll } from '../../hooks/useGridScroll';
import type { GridTrack } from '../../hooks/useGridTracks';
import { TrackColumnHeader } from './TrackColumnHeader';
import { TrackListButton } from './TrackListButton';

const SWIPE_DISTANCE = 10;
const LABELLED_BUTTON_WIDTH = 96;

interface TrackHeaderRowProps {
  tracks: GridTrack[];
  selectedIndex: number;
  columns: ColumnLayout[];
  contentWidth: number;
  scroll: GridScroll;
  isTrackInView: (trackIndex: number) => boolean;
  onOpenTrackSettings: () => void;
}

/** Follows the grid's horizontal scroll, and scrolls it when swiped. */
export function TrackHeaderRow(props: TrackHeaderRowProps) {
  const { tracks, selectedIndex, columns, contentWidth, isTrackInView, onOpenTrackSettings } =
    props;
  const { offsetX, horizontalRef } = props.scroll;
  const { trackHeaderHeight, trackWidthWide } = useGridMetrics();
  const dispatch = useAppDispatch();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offsetX.get() }] }));
  const swipeStartX = useSharedValue(0);
  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(() => swipeStartX.set(offsetX.get()))
    .onUpdate(({ translationX }) => {
      scrollTo(horizontalRef, Math.max(0, swipeStartX.get() - translationX), 0, false);
    });

  const columnsWidth = getColumnsWidth(columns);
  const addButtonWidth = Math.min(contentWidth - columnsWidth, trackWidthWide);
  const isLabelled = addButtonWidth >= LABELLED_BUTTON_WIDTH;
  return (
    <View style={[styles.row, { height: trackHeaderHeight }]}>
      <TrackListButton tracks={tracks} isTrackInView={isTrackInView} />
      <GestureDetector gesture={swipe}>
        <View style={styles.viewport}>
          <Animated.View style={[styles.content, { width: contentWidth }, scrollStyle]}>
            {tracks.map((track, index) => {
              const layout = columns[index];
              if (layout === undefined) return null;
              return (
                <DeferredRender key={track.id} isUrgent={isTrackInView(index)}>
                  <TrackColumnHeader
                    track={track}
                    trackIndex={index}
                    isSelected={index === selectedIndex}
                    layout={layout}
                    onOpenSettings={onOpenTrackSettings}
                  />
                </DeferredRender>
              );
            })}

            <PressableBase
              aria-label="Add track"
              isAtLimit={tracks.length >= LIMITS.trackCount}
              onPress={() => dispatch(requestNewTrack())}
              style={[styles.addButton, { left: columnsWidth, width: addButtonWidth }]}
            >
              <Icon name="add" color={colors.primaryText} />
              {isLabelled && (
                <AppText variant="label" tone="primary" isDense>
                  Track
                </AppText>
              )}
            </PressableBase>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceLow,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  addButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
