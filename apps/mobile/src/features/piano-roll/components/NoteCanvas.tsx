import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { useAppSelector } from '@/store/hooks';
import { colors, withOpacity } from '@polyrow/theme';

import { areRectanglesOverlapping, getNoteRectangle } from '../geometry';
import type { Rectangle, RollGeometry } from '../geometry';
import { useCanvasGesture } from '../hooks/useCanvasGesture';
import type { ScrollControls } from '../hooks/useScrollAxis';
import { previewNotes } from '../note-drag';
import { selectPadNames, selectRollNotes, selectRollTool, selectSelectedNotes } from '../selectors';
import { AreaSvg } from './AreaSvg';
import { NoteBar } from './NoteBar';
import { NoteTargets } from './NoteTargets';
import { LaneStripes, TrackEnd } from './RollBackdrop';

interface NoteCanvasProps {
  geometry: RollGeometry;
  area: Rectangle;
  color: string;
  horizontal: ScrollControls;
  vertical: ScrollControls;
  isFollowSuspended: SharedValue<boolean>;
}

export function NoteCanvas({ geometry, area, color, ...scrolling }: NoteCanvasProps) {
  const tool = useAppSelector(selectRollTool);
  const notes = useAppSelector(selectRollNotes);
  const selectedNotes = useAppSelector(selectSelectedNotes);
  const newNoteVelocity = useAppSelector((state) => state.tracker.lastVelocity);
  const isPitched = useAppSelector((state) => selectPadNames(state) === null);
  const context = { geometry, tool, notes, selectedNotes, newNoteVelocity };
  const { gesture, drag, hoverPoint } = useCanvasGesture({ context, ...scrolling });
  const { rowWidth, laneHeight, width, height } = geometry;

  const hoverStyle = useAnimatedStyle(() => {
    const point = hoverPoint.get();
    return {
      opacity: point === null ? 0 : 1,
      transform: [
        { translateX: Math.floor((point?.x ?? 0) / rowWidth) * rowWidth },
        { translateY: Math.floor((point?.y ?? 0) / laneHeight) * laneHeight },
      ],
    };
  });

  // Selected notes come last, so that they stay on top while they pass others.
  const shownNotes = previewNotes(context, drag)
    .filter((note) => areRectanglesOverlapping(area, getNoteRectangle(geometry, note)))
    .sort((first, second) => Number(first.state !== 'normal') - Number(second.state !== 'normal'));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="roll-canvas"
        collapsable={false}
        // The gesture scrolls both ScrollViews, which must not compete for its touch.
        onTouchStart={(event) => event.stopPropagation()}
        style={{ width, height }}
      >
        <AreaSvg area={area}>
          <LaneStripes geometry={geometry} area={area} />
          {shownNotes.map((note, index) => (
            <NoteBar
              key={index}
              geometry={geometry}
              note={note}
              color={color}
              hasLabel={isPitched}
            />
          ))}
          <TrackEnd geometry={geometry} area={area} color={color} />
          {drag !== null && 'area' in drag && (
            <Rect
              {...drag.area}
              fill={drag.kind === 'erase' ? withOpacity(colors.record, 0.15) : colors.selectionFill}
              stroke={drag.kind === 'erase' ? colors.record : colors.foregroundMuted}
            />
          )}
        </AreaSvg>
        <Animated.View
          style={[styles.hover, { width: rowWidth, height: laneHeight }, hoverStyle]}
        />
        <NoteTargets geometry={geometry} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hover: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: 4,
    backgroundColor: colors.outlineStrong,
  },
});
