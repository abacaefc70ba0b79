import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';

import { useAppSelector } from '@/store/hooks';
import { colors } from '@polyrow/theme';
import { GraphCanvas, GraphCard, useMeasuredSize } from '@polyrow/ui';

import {
  CLOUD_SECONDS,
  computeGrainRateHz,
  listCloudGrains,
  type CloudGrain,
} from '../grain-cloud';
import { useSynthValue } from '../hooks/useSynthControl';
import { selectCurrentTrackColor } from '../selectors';
import { useGraphHeight } from './SynthControls';

const PADDING = 8;
const EXTRA_HEIGHT = 18;
const GRAIN_THICKNESS = 6;
const GRID_FRACTIONS = [1, 2, 3, 4, 5].map((step) => step / 6);

/** Time runs to the right and the bank's position upwards. A grain leans toward its pan. */
export function GrainCloudDisplay() {
  const color = useAppSelector(selectCurrentTrackColor);
  const [size, handleLayout] = useMeasuredSize();
  const minHeight = useGraphHeight() + EXTRA_HEIGHT;
  const settings = {
    position: useSynthValue('position'),
    sizeMs: useSynthValue('size'),
    densityHz: useSynthValue('density'),
    spray: useSynthValue('spray'),
    spread: useSynthValue('spread'),
  };
  const rateText = `${Math.round(computeGrainRateHz(settings))} a second`;

  const toX = (seconds: number) => (size.width * seconds) / CLOUD_SECONDS;
  const toY = (position: number) => PADDING + (1 - position) * (size.height - 2 * PADDING);
  const positionY = toY(settings.position);
  const width = Math.max(3, toX(settings.sizeMs / 1000));

  function buildGrainPath({ centreSeconds, position, pan }: CloudGrain): string {
    const upperY = -GRAIN_THICKNESS * (1 - pan);
    const lowerY = GRAIN_THICKNESS * (1 + pan);
    const start = `M${toX(centreSeconds) - width / 2} ${toY(position)}`;
    return `${start}q${width / 2} ${upperY} ${width} 0q${-width / 2} ${lowerY} ${-width} 0`;
  }

  return (
    <GraphCard title="Grains" detail={rateText} style={styles.growing}>
      <View
        accessible
        role="img"
        aria-label={`Grains, ${rateText}`}
        onLayout={handleLayout}
        style={[styles.growing, { minHeight }]}
      >
        <GraphCanvas size={size} gridXs={GRID_FRACTIONS.map((fraction) => fraction * size.width)}>
          <Line
            x1={0}
            x2={size.width}
            y1={positionY}
            y2={positionY}
            stroke={colors.foregroundSubtle}
            strokeDasharray="2 5"
          />
          <Path
            d={listCloudGrains(settings).map(buildGrainPath).join('')}
            fill={color}
            fillOpacity={0.35}
            stroke={color}
          />
        </GraphCanvas>
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
