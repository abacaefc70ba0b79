import { StyleSheet, View } from 'react-native';
import { Path, type PathProps } from 'react-native-svg';

import { colors } from '@polyrow/theme';
import {
  AxisLabel,
  buildPolylinePath,
  FilledCurve,
  GraphCanvas,
  useMeasuredSize,
  type Point,
} from '@polyrow/ui';

import type { EffectPlot, PlotAxis, PlotTrace } from '../../plots/plot';

const AXIS_HEIGHT = 22;
const AXIS_WIDTH = 44;

const STROKES: Record<Exclude<PlotTrace['style'], 'area'>, PathProps> = {
  line: { strokeWidth: 2 },
  faint: { strokeWidth: 1.5, strokeOpacity: 0.5 },
  bars: { strokeWidth: 5 },
  reference: { stroke: colors.disabled, strokeDasharray: [3, 5] },
};

function getFraction({ min, max }: PlotAxis, value: number): number {
  return (value - min) / (max - min);
}

interface PlotGraphProps {
  plot: EffectPlot;
  color: string;
}

export function PlotGraph({ plot, color }: PlotGraphProps) {
  const { xAxis, yAxis, traces } = plot;
  const [size, onLayout] = useMeasuredSize();
  const width = Math.max(0, size.width - AXIS_WIDTH);
  const height = Math.max(0, size.height - AXIS_HEIGHT);
  const toX = (value: number) => getFraction(xAxis, value) * width;
  const toY = (value: number) => (1 - getFraction(yAxis, value)) * height;
  const projectLine = (line: Point[]) => line.map(({ x, y }) => ({ x: toX(x), y: toY(y) }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${plot.title}: ${plot.detail}`}
      onLayout={onLayout}
      style={styles.graph}
    >
      <GraphCanvas
        size={{ width, height }}
        gridXs={xAxis.ticks.map(({ value }) => toX(value))}
        gridYs={yAxis.ticks.map(({ value }) => toY(value))}
      >
        {traces.map(({ style, lines }, index) =>
          style === 'area' ? (
            <FilledCurve
              key={index}
              points={projectLine(lines.flat())}
              color={color}
              baselineY={height}
            />
          ) : (
            <Path
              key={index}
              d={lines.map((line) => buildPolylinePath(projectLine(line))).join('')}
              stroke={color}
              {...STROKES[style]}
            />
          ),
        )}
      </GraphCanvas>
      <View style={styles.axis}>
        {xAxis.ticks.map(({ value, label }) => (
          <AxisLabel key={value} text={label} position={{ x: toX(value), y: AXIS_HEIGHT / 2 }} />
        ))}
      </View>
      {yAxis.ticks.map(({ value, label }) => (
        <AxisLabel
          key={value}
          text={label}
          position={{ x: width + AXIS_WIDTH / 2, y: toY(value) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { flexGrow: 1, minHeight: 100, overflow: 'hidden' },
  axis: { marginTop: 'auto', height: AXIS_HEIGHT, backgroundColor: colors.surfaceLow },
});
