import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useAppSelector } from '@/store/hooks';
import { buildPolylinePath, GraphCanvas, GraphCard, useMeasuredSize } from '@polyrow/ui';

import { useSynthControl, useSynthValue } from '../hooks/useSynthControl';
import { selectCurrentTrackColor } from '../selectors';

const CYCLE_COUNT = 3;
const POINT_COUNT = 180;
const RANDOM_STEPS = [0.4, -0.9, 0.85];

/** The value at a time in cycles, in the order of defineLfoShape's options. */
const SHAPES: readonly ((cycles: number) => number)[] = [
  (cycles) => Math.sin(2 * Math.PI * cycles),
  (cycles) => 1 - 4 * Math.abs(((cycles + 0.25) % 1) - 0.5),
  (cycles) => 1 - 2 * (cycles % 1),
  (cycles) => (cycles % 1 < 0.5 ? 1 : -1),
  (cycles) => RANDOM_STEPS[Math.floor(cycles)] ?? 0,
];

interface LfoDisplayProps {
  /** The synth has the parameters <idPrefix>Shape, Rate and Sync. */
  idPrefix: string;
  title: string;
}

/** Goes in a ControlRow. Shows the shape, and whichever of rate and sync is in effect. */
export function LfoDisplay({ idPrefix, title }: LfoDisplayProps) {
  const color = useAppSelector(selectCurrentTrackColor);
  const [size, handleLayout] = useMeasuredSize();
  const computeValue = SHAPES[useSynthValue(`${idPrefix}Shape`)];
  const rate = useSynthControl(`${idPrefix}Rate`);
  const sync = useSynthControl(`${idPrefix}Sync`);
  const points = Array.from({ length: POINT_COUNT }, (_, index) => ({
    x: (size.width * index) / (POINT_COUNT - 1),
    y: size.height * (0.5 - 0.36 * (computeValue?.((CYCLE_COUNT * index) / POINT_COUNT) ?? 0)),
  }));
  return (
    <GraphCard
      title={title}
      detail={(sync?.value ? sync : rate)?.controlProps.valueText}
      style={styles.card}
    >
      <View aria-hidden onLayout={handleLayout} style={styles.graph}>
        <GraphCanvas size={size} gridYs={[size.height / 2]}>
          <Path d={buildPolylinePath(points)} stroke={color} strokeWidth={2} />
        </GraphCanvas>
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  graph: { flexGrow: 1, minHeight: 52 },
});
