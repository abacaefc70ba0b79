import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, motion } from '@polyrow/theme';

import { getActionProps } from '../foundation/accessibility-actions';
import {
  commitChange,
  getAdjustableProps,
  type ChangeBoundaryProps,
} from '../foundation/adjustable';
import { useMeasuredSize } from '../foundation/use-measured-size';
import {
  drawSegment,
  findWidestGapPoint,
  insertPoint,
  movePoint,
  tracePoints,
} from './breakpoint-edits';
import { AxisLabel, FilledCurve, GraphCanvas, GraphHandle, graphStyles } from './graph-parts';
import { findNearestPoint, type Point } from './point';
import { useHandleDrag } from './use-handle-drag';

const PADDING = 12;
const AXIS_HEIGHT = 12;
/** Smaller than HANDLE_REACH, so that a tap can add a point near another. */
const TAP_REACH = 16;
const ACCESSIBILITY_STEP = 0.05;
const GRID_FRACTIONS = Array.from({ length: 17 }, (_, index) => index / 16);
const LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75];

interface BreakpointCurveProps {
  /** In ascending x, from 0 to `xMax`; y is from 0 to 1. */
  points: readonly Point[];
  xMax: number;

  color?: string;
  height?: number;
}

export interface BreakpointGraphProps extends BreakpointCurveProps, ChangeBoundaryProps {
  label: string;
  onChange: (points: Point[]) => void;
  /** Edited points snap to multiples of this. */
  xStep?: number;
  /** `edit`: tap adds, drag moves, long press deletes. `draw`: drag paints. */
  mode?: 'edit' | 'draw';
  minPointCount?: number;
  maxPointCount?: number;
  /** Called instead of `onChange` for an edit that would pass either count. */
  onLimit?: () => void;
  selectedIndex?: number;
  onSelect?: (index: number) => void;
  /** Labels the x axis. */
  formatX?: (x: number) => string;
  formatY: (y: number) => string;
  /** In x units; negative hides the playhead. */
  playhead?: DerivedValue<number>;
}

export function BreakpointGraph(props: BreakpointGraphProps) {
  const { label, points, xMax, onChange, xStep = 1, mode = 'edit', formatX, playhead } = props;
  const {
    minPointCount = 0,
    maxPointCount = Infinity,
    onChangeStart,
    onChangeEnd,
    onLimit,
  } = props;
  const { color = colors.primary, height = 124, formatY, onSelect } = props;
  const [size, handleLayout] = useMeasuredSize();
  const plotWidth = size.width - 2 * PADDING;
  const plotHeight = size.height - 2 * PADDING - (formatX ? AXIS_HEIGHT : 0);
  const baselineY = PADDING + plotHeight;

  const toX = (x: number) => PADDING + (xMax > 0 ? x / xMax : 0) * plotWidth;
  const toPosition = ({ x, y }: Point) => ({ x: toX(x), y: baselineY - y * plotHeight });
  const toPoint = (position: Point): Point => {
    'worklet';
    const x = Math.round((((position.x - PADDING) / plotWidth) * xMax) / xStep) * xStep;
    return { x: clamp(x, 0, xMax), y: clamp((baselineY - position.y) / plotHeight, 0, 1) };
  };
  const positions = points.map(toPosition);

  const commitPoints = (nextPoints: Point[]) => {
    if (nextPoints.length < minPointCount || nextPoints.length > maxPointCount) onLimit?.();
    else commitChange(props, () => onChange(nextPoints));
  };
  const addPoint = (point: Point) => {
    const nextPoints = insertPoint(points, point);
    commitPoints(nextPoints);
    if (nextPoints.length <= maxPointCount) onSelect?.(nextPoints.indexOf(point));
  };
  const deletePoint = (index: number) => {
    if (index !== -1) commitPoints(points.filter((_, pointIndex) => pointIndex !== index));
  };

  const drag = useHandleDrag({
    testID: label,
    isEnabled: mode === 'edit',
    positions,
    onChangeStart,
    onChangeEnd,
    onGrab: onSelect,
    onDrag: (index, position) => onChange(movePoint(points, index, toPoint(position), xStep)),
  });

  const stroke = useStrokeGesture(props, toPoint);

  const tap = Gesture.Tap()
    .withTestId(`${label}-tap`)
    .runOnJS(true)
    .maxDistance(8)
    .onStart((event) => {
      if (findNearestPoint(positions, event, TAP_REACH) === -1) addPoint(toPoint(event));
    });

  const longPress = Gesture.LongPress()
    .withTestId(`${label}-long-press`)
    .runOnJS(true)
    .minDuration(motion.longPressMs)
    .onStart((event) => deletePoint(findNearestPoint(positions, event, TAP_REACH)));

  function getHandleProps(point: Point, index: number) {
    return getAdjustableProps(
      `${label}, point ${index + 1}`,
      formatX ? `${formatY(point.y)} at ${formatX(point.x)}` : formatY(point.y),
      (direction) =>
        commitPoints(
          insertPoint(points, {
            x: point.x,
            y: clamp(point.y + direction * ACCESSIBILITY_STEP, 0, 1),
          }),
        ),
      { label: 'Delete point', onPerform: () => deletePoint(index) },
    );
  }

  const labelXs = new Set(
    LABEL_FRACTIONS.map((fraction) => Math.round((fraction * xMax) / xStep) * xStep),
  );
  return (
    <GestureDetector gesture={Gesture.Race(drag, stroke, longPress, tap)}>
      <View
        testID={label}
        onLayout={handleLayout}
        style={[
          graphStyles.graph,
          { minHeight: height },
          size.width === 0 && graphStyles.unmeasured,
        ]}
      >
        <GraphCanvas
          size={{ width: size.width, height: Math.max(0, baselineY + 2) }}
          gridXs={GRID_FRACTIONS.map((fraction) => toX(fraction * xMax))}
        >
          <FilledCurve
            points={tracePoints(points, xMax).map(toPosition)}
            color={color}
            baselineY={baselineY}
          />
        </GraphCanvas>
        {formatX &&
          [...labelXs].map((x) => (
            <AxisLabel
              key={x}
              text={formatX(x)}
              position={{ x: toX(x) + 6, y: baselineY + AXIS_HEIGHT + 1 }}
            />
          ))}
        {playhead && (
          <Playhead
            playhead={playhead}
            scale={xMax > 0 ? plotWidth / xMax : 0}
            height={baselineY}
          />
        )}
        {/* Only screen readers reach this: a finger taps where it wants the point. */}
        <View
          accessible
          role="button"
          aria-label={`${label}, add a point`}
          {...getActionProps([
            {
              name: 'activate',
              label: 'Add',
              onPerform: () => addPoint(findWidestGapPoint(points, xMax, xStep)),
            },
          ])}
          style={styles.addTarget}
        />
        {points.map((point, index) => (
          <GraphHandle
            key={index}
            position={toPosition(point)}
            color={color}
            isSelected={index === props.selectedIndex}
            {...getHandleProps(point, index)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Freehand drawing. The stroke keeps its own points, because `points` lags behind the touch. */
function useStrokeGesture(props: BreakpointGraphProps, toPoint: (position: Point) => Point) {
  const { label, points, onChange, onChangeStart, onChangeEnd, onLimit } = props;
  const { minPointCount = 0, maxPointCount = Infinity } = props;
  const stroke = useSharedValue({ points, tip: { x: 0, y: 0 }, hasHitLimit: false });

  return Gesture.Pan()
    .withTestId(`${label}-draw`)
    .enabled(props.mode === 'draw')
    .minDistance(3)
    .onStart((event) => {
      stroke.set({ points, tip: toPoint(event), hasHitLimit: false });
      if (onChangeStart) scheduleOnRN(onChangeStart);
    })
    .onUpdate((event) => {
      const current = stroke.get();
      const tip = toPoint(event);
      const nextPoints = drawSegment(current.points, current.tip, tip);
      if (nextPoints.length < minPointCount || nextPoints.length > maxPointCount) {
        stroke.set({ ...current, hasHitLimit: true });
        return;
      }
      stroke.set({ ...current, points: nextPoints, tip });
      scheduleOnRN(onChange, nextPoints);
    })
    .onEnd(() => {
      if (onChangeEnd) scheduleOnRN(onChangeEnd);
      if (onLimit && stroke.get().hasHitLimit) scheduleOnRN(onLimit);
    });
}

interface PlayheadProps {
  playhead: DerivedValue<number>;
  /** Points per x unit. */
  scale: number;
  height: number;
}

function Playhead({ playhead, scale, height }: PlayheadProps) {
  const positionStyle = useAnimatedStyle(() => ({
    opacity: playhead.get() < 0 ? 0 : 1,
    transform: [{ translateX: playhead.get() * scale }],
  }));
  return (
    <Animated.View style={[styles.playhead, { height: Math.max(0, height) }, positionStyle]} />
  );
}

export interface BreakpointPreviewProps extends BreakpointCurveProps {
  style?: StyleProp<ViewStyle>;
}

/** A small read-only curve for list rows. */
export function BreakpointPreview({
  points,
  xMax,

  color = colors.primary,
  height = 28,
  style,
}: BreakpointPreviewProps) {
  const [size, handleLayout] = useMeasuredSize();
  const positions = tracePoints(points, xMax).map(({ x, y }) => ({
    x: (xMax > 0 ? x / xMax : 0) * size.width,
    y: 2 + (1 - y) * (height - 4),
  }));
  return (
    <View aria-hidden onLayout={handleLayout} style={[{ height }, style]}>
      <GraphCanvas size={size}>
        <FilledCurve points={positions} color={color} baselineY={height} />
      </GraphCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  addTarget: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  playhead: {
    position: 'absolute',
    left: PADDING,
    width: 1.5,
    backgroundColor: colors.primaryText,
  },
});
