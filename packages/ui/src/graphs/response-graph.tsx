import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp, useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '@polyrow/theme';

import {
  commitChange,
  getAdjustableProps,
  type ChangeBoundaryProps,
  type Direction,
} from '../foundation/adjustable';
import { AnimatedPath } from '../foundation/animated-path';
import { AppText } from '../foundation/app-text';
import { useMeasuredSize, type Size } from '../foundation/use-measured-size';
import { AxisLabel, FilledCurve, GraphCanvas, GraphHandle, graphStyles } from './graph-parts';
import { useHandleDrag } from './use-handle-drag';

const MIN_HZ = 20;
const MAX_HZ = 20000;
const THIRD_OCTAVE_RATIO = 2 ** (1 / 3);
const CURVE_POINT_COUNT = 160;
const SPECTRUM_FLOOR_DB = -84;
const AXIS_HEIGHT = 22;
const HANDLE_MARGIN = 8;
const EQUALIZER_GRID_HZ = [30, 50, 100, 200, 300, 500, 1000, 2000, 3000, 5000, 10000];
const LABELLED_HZ = [50, 100, 300, 1000, 3000, 10000];
const FILTER_GRID_HZ = [40, 160, 640, 2560, 10240];

export interface ResponsePoint {
  frequencyHz: number;
  gainDb: number;
}

export interface ResponseHandle extends ResponsePoint {
  label: string;
  /** Read by screen readers, and shown above the equalizer's selected handle. */
  valueText: string;
}

export interface ResponseGraphProps extends ChangeBoundaryProps {
  /** `equalizer` has labelled axes and numbered handles, and fills to the 0 dB line. */
  variant: 'filter' | 'equalizer';
  /** The magnitude curve, sampled from 20 Hz to 20 kHz. */
  getGainDb: (frequencyHz: number) => number;
  handles?: readonly ResponseHandle[];
  onHandleChange?: (index: number, point: ResponsePoint) => void;
  selectedIndex?: number;
  onSelect?: (index: number) => void;
  minDb?: number;
  maxDb?: number;
  /** Levels in dBFS, in log-spaced bands from 20 Hz to 20 kHz. */
  spectrumDb?: DerivedValue<readonly number[]>;
  color?: string;
  height?: number;
}

export function ResponseGraph(props: ResponseGraphProps) {
  const { variant, getGainDb, handles = [], onHandleChange, selectedIndex, spectrumDb } = props;
  const isEqualizer = variant === 'equalizer';
  const { minDb = isEqualizer ? -15 : -36, maxDb = isEqualizer ? 15 : 24 } = props;
  const { color = colors.primary, height = isEqualizer ? 240 : 80 } = props;
  const [size, handleLayout] = useMeasuredSize();
  const plot = {
    width: size.width,
    height: Math.max(0, size.height - (isEqualizer ? AXIS_HEIGHT : 0)),
  };

  const toX = (frequencyHz: number) =>
    (Math.log(frequencyHz / MIN_HZ) / Math.log(MAX_HZ / MIN_HZ)) * plot.width;
  const toY = (gainDb: number) => ((maxDb - gainDb) / (maxDb - minDb)) * plot.height;
  const toPosition = ({ frequencyHz, gainDb }: ResponsePoint) => ({
    x: clamp(toX(frequencyHz), HANDLE_MARGIN, plot.width - HANDLE_MARGIN),
    y: clamp(toY(gainDb), HANDLE_MARGIN, plot.height - HANDLE_MARGIN),
  });
  const curve = Array.from({ length: CURVE_POINT_COUNT + 1 }, (_, index) => {
    const fraction = index / CURVE_POINT_COUNT;
    // The margin takes an out-of-range curve, including -Infinity, just off the canvas.
    const gainDb = clamp(getGainDb(getFrequencyAt(fraction)), minDb - 3, maxDb + 3);
    return { x: fraction * plot.width, y: toY(gainDb) };
  });
  const gridDbs = isEqualizer ? getGridLevels(minDb, maxDb) : [];
  const selectedHandle = isEqualizer ? handles[selectedIndex ?? -1] : undefined;

  const drag = useHandleDrag({
    testID: variant,
    positions: handles.map(toPosition),
    onGrab: props.onSelect,
    onChangeStart: props.onChangeStart,
    onChangeEnd: props.onChangeEnd,
    onDrag: (index, { x, y }) =>
      onHandleChange?.(index, {
        frequencyHz: getFrequencyAt(clamp(x / plot.width, 0, 1)),
        gainDb: maxDb - clamp(y / plot.height, 0, 1) * (maxDb - minDb),
      }),
  });

  /** A swipe steps an equalizer band's gain or a filter's cutoff, and actions step the other axis. */
  function getHandleProps(handle: ResponseHandle, index: number) {
    const { frequencyHz, gainDb } = handle;
    function moveHandle(point: ResponsePoint) {
      props.onSelect?.(index);
      commitChange(props, () => onHandleChange?.(index, point));
    }
    const stepGain = (direction: Direction) =>
      moveHandle({ frequencyHz, gainDb: clamp(gainDb + direction, minDb, maxDb) });
    const stepFrequency = (direction: Direction) =>
      moveHandle({
        frequencyHz: clamp(frequencyHz * THIRD_OCTAVE_RATIO ** direction, MIN_HZ, MAX_HZ),
        gainDb,
      });
    const [stepMainAxis, stepOtherAxis, otherAxisName] = isEqualizer
      ? [stepGain, stepFrequency, 'frequency']
      : [stepFrequency, stepGain, 'resonance'];
    return getAdjustableProps(handle.label, handle.valueText, stepMainAxis, undefined, [
      { label: `Raise ${otherAxisName}`, onPerform: () => stepOtherAxis(1) },
      { label: `Lower ${otherAxisName}`, onPerform: () => stepOtherAxis(-1) },
    ]);
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        testID={`${variant}-graph`}
        onLayout={handleLayout}
        style={[
          graphStyles.graph,
          { minHeight: height },
          size.width === 0 && graphStyles.unmeasured,
        ]}
      >
        <GraphCanvas
          size={plot}
          gridXs={(isEqualizer ? EQUALIZER_GRID_HZ : FILTER_GRID_HZ).map(toX)}
          gridYs={gridDbs.map(toY)}
        >
          {spectrumDb && <SpectrumBars spectrumDb={spectrumDb} size={plot} />}
          <FilledCurve
            points={curve}
            color={color}
            baselineY={isEqualizer ? toY(0) : plot.height}
            isFillFlat={isEqualizer}
          />
        </GraphCanvas>
        {isEqualizer && (
          <View style={styles.axis}>
            {LABELLED_HZ.map((hz) => (
              <AxisLabel
                key={hz}
                text={hz < 1000 ? `${hz}` : `${hz / 1000}k`}
                position={{ x: toX(hz), y: AXIS_HEIGHT / 2 }}
              />
            ))}
          </View>
        )}
        {gridDbs.map((db) => (
          <AxisLabel
            key={db}
            text={db > 0 ? `+${db}` : `${db}`.replace('-', '−')}
            position={{ x: plot.width - spacing.lg, y: toY(db) + (db < 0 ? 9 : -9) }}
          />
        ))}
        {selectedHandle && (
          <View aria-hidden style={styles.readout}>
            <AppText variant="rowNumber" isDense>
              {selectedHandle.valueText}
            </AppText>
          </View>
        )}
        {handles.map((handle, index) => (
          <GraphHandle
            key={handle.label}
            position={toPosition(handle)}
            color={color}
            text={isEqualizer ? `${index + 1}` : undefined}
            isSelected={!isEqualizer || index === selectedIndex}
            {...getHandleProps(handle, index)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

function getFrequencyAt(fraction: number): number {
  return MIN_HZ * (MAX_HZ / MIN_HZ) ** fraction;
}

/** The multiples of 6 dB that lie inside the range. */
function getGridLevels(minDb: number, maxDb: number): number[] {
  const levels = [];
  for (let db = (Math.floor(minDb / 6) + 1) * 6; db < maxDb; db += 6) levels.push(db);
  return levels;
}

interface SpectrumBarsProps {
  spectrumDb: DerivedValue<readonly number[]>;
  size: Size;
}

function SpectrumBars({ spectrumDb, size: { width, height } }: SpectrumBarsProps) {
  const barProps = useAnimatedProps(() => {
    const levels = spectrumDb.get();
    const pitch = width / levels.length;
    const bars = levels.map((db, index) => {
      const barHeight = clamp(1 - db / SPECTRUM_FLOOR_DB, 0, 1) * height * 0.8;
      return `M${(index * pitch).toFixed(1)} ${height}v${(-barHeight).toFixed(1)}h${(pitch * 0.7).toFixed(1)}V${height}Z`;
    });
    return { d: `M0 0${bars.join('')}` };
  });
  return <AnimatedPath animatedProps={barProps} fill={colors.surfaceHigh} />;
}

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: AXIS_HEIGHT,
    backgroundColor: colors.surfaceLow,
  },
  readout: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
    backgroundColor: colors.surfaceSelected,
  },
});
