import { StyleSheet, View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';

import { useAppSelector } from '@/store/hooks';
import {
  clampValue,
  computeResonatorDecaySeconds,
  computeResonatorPartials,
} from '@polyrow/project';
import { AxisLabel, GraphCanvas, GraphCard, useMeasuredSize } from '@polyrow/ui';

import { useSynthValue } from '../hooks/useSynthControl';
import { selectCurrentTrackColor } from '../selectors';
import { useGraphHeight } from './SynthControls';

const PADDING = 18;
const AXIS_HEIGHT = 18;
const TOP_MARGIN = 8;
const OCTAVE_RATIOS = [1, 2, 4, 8, 16, 32];
const MAX_RATIO = 40;
/** The partials above these lie too close together for thick lines. */
const THICK_PARTIAL_COUNT = 10;
const RANGE_DB = 54;
const LATER_SECONDS = 0.25;

/** The partials of middle C: faint when struck, and solid a moment later. */
export function PartialsDisplay() {
  const color = useAppSelector(selectCurrentTrackColor);
  const [size, handleLayout] = useMeasuredSize();
  const minHeight = useGraphHeight() + AXIS_HEIGHT;
  const shape = {
    model: useSynthValue('model'),
    structure: useSynthValue('structure'),
    brightness: useSynthValue('brightness'),
    damping: useSynthValue('damping'),
    position: useSynthValue('position'),
  };
  const partials = computeResonatorPartials(shape).filter(
    ({ frequencyRatio }) => frequencyRatio <= MAX_RATIO,
  );
  const decayText = `Rings for ${computeResonatorDecaySeconds(shape.damping).toFixed(1)} s`;

  const baselineY = Math.max(minHeight, size.height) - AXIS_HEIGHT;
  const toX = (ratio: number) =>
    PADDING + ((size.width - 2 * PADDING) * Math.log(ratio)) / Math.log(MAX_RATIO);
  const toY = (db: number) =>
    TOP_MARGIN + (baselineY - TOP_MARGIN) * clampValue(-db / RANGE_DB, 0, 1);

  return (
    <GraphCard title="Partials" detail={decayText} style={styles.growing}>
      <View
        accessible
        role="img"
        aria-label={`Partials. ${decayText}`}
        onLayout={handleLayout}
        style={[styles.growing, { minHeight }]}
      >
        <GraphCanvas size={size} gridYs={[baselineY]}>
          {partials.map(({ frequencyRatio, level, decaySeconds }, index) => {
            const x = toX(frequencyRatio);
            const struckDb = 20 * Math.log10(level);
            const laterDb = struckDb - (60 * LATER_SECONDS) / decaySeconds;
            return (
              <G key={index} stroke={color} strokeWidth={index < THICK_PARTIAL_COUNT ? 3.5 : 2}>
                <Line x1={x} x2={x} y1={baselineY} y2={toY(struckDb)} strokeOpacity={0.28} />
                <Line x1={x} x2={x} y1={baselineY} y2={toY(laterDb)} />
                <Circle cx={x} cy={toY(struckDb)} r={2} fill={color} stroke="none" />
              </G>
            );
          })}
        </GraphCanvas>
        {OCTAVE_RATIOS.map((ratio) => (
          <AxisLabel
            key={ratio}
            text={`×${ratio}`}
            position={{ x: toX(ratio), y: baselineY + AXIS_HEIGHT / 2 }}
          />
        ))}
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
