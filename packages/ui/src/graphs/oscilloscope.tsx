import { View } from 'react-native';
import { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { colors } from '@polyrow/theme';

import { AnimatedPath } from '../foundation/animated-path';
import { useMeasuredSize, type Size } from '../foundation/use-measured-size';
import { GraphCanvas, graphStyles } from './graph-parts';
import { buildPolylinePath } from './point';

const POINT_COUNT = 160;
const GRID_COLUMN_COUNT = 12;
/** The share of the frames that is drawn; the rest is searched for the trigger. */
const WINDOW_FRACTION = 0.625;
/** Quieter signals are not magnified further. */
const MIN_FULL_SCALE = 0.1;

/** The first rising zero crossing, which keeps a periodic signal still. */
function findTriggerIndex(samples: Float32Array, searchLength: number): number {
  'worklet';
  for (let index = 1; index < searchLength; index++) {
    if ((samples[index - 1] ?? 0) < 0 && (samples[index] ?? 0) >= 0) return index;
  }
  return 0;
}

function buildTracePath(samples: Float32Array, { width, height }: Size): string {
  'worklet';
  const windowLength = Math.floor(samples.length * WINDOW_FRACTION);
  const start = findTriggerIndex(samples, samples.length - windowLength);
  const fullScale = samples.reduce(
    (peak, sample) => Math.max(peak, Math.abs(sample)),
    MIN_FULL_SCALE,
  );
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const fraction = index / POINT_COUNT;
    const sample = samples[start + Math.floor(fraction * windowLength)] ?? 0;
    return { x: fraction * width, y: height * (0.5 - (0.42 * sample) / fullScale) };
  });
  return buildPolylinePath(points);
}

export interface OscilloscopeProps {
  /** The latest mono frames, from -1 to 1. An empty array draws a flat line. */
  samples: DerivedValue<Float32Array>;
  color?: string;
  /** The minimum: every graph grows to fill its parent. */
  height?: number;
}

export function Oscilloscope({ samples, color = colors.primary, height = 78 }: OscilloscopeProps) {
  const [size, handleLayout] = useMeasuredSize();
  const tracePath = useDerivedValue(() => buildTracePath(samples.get(), size));
  const glowProps = useAnimatedProps(() => ({ d: tracePath.get() }));
  const traceProps = useAnimatedProps(() => ({ d: tracePath.get() }));
  const gridXs = Array.from(
    { length: GRID_COLUMN_COUNT - 1 },
    (_, index) => ((index + 1) * size.width) / GRID_COLUMN_COUNT,
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Oscilloscope"
      onLayout={handleLayout}
      style={[graphStyles.graph, { minHeight: height }]}
    >
      <GraphCanvas size={size} gridXs={gridXs} gridYs={[size.height / 2]}>
        <AnimatedPath
          animatedProps={glowProps}
          stroke={color}
          strokeOpacity={0.16}
          strokeWidth={6}
        />
        <AnimatedPath animatedProps={traceProps} stroke={color} strokeWidth={2} />
      </GraphCanvas>
    </View>
  );
}
