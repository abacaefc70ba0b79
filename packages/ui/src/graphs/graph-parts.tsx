import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, radii, withOpacity } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import type { Size } from '../foundation/use-measured-size';
import { buildPolylinePath, type Point } from './point';

interface GraphCanvasProps {
  size: Size;
  /** The coordinates of the vertical and the horizontal grid lines. */
  gridXs?: readonly number[];
  gridYs?: readonly number[];
  children: ReactNode;
}

export function GraphCanvas({ size, gridXs = [], gridYs = [], children }: GraphCanvasProps) {
  const gridLines = [
    ...gridXs.map((x) => `M${x} 0V${size.height}`),
    ...gridYs.map((y) => `M0 ${y}H${size.width}`),
  ];
  return (
    <Svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round" style={styles.canvas}>
      <Path d={gridLines.join('')} stroke={colors.gridLine} />
      {children}
    </Svg>
  );
}

interface FilledCurveProps {
  points: readonly Point[];
  color: string;
  baselineY: number;
  /** By default the fill fades towards the bottom. */
  isFillFlat?: boolean;
}

export function FilledCurve({ points, color, baselineY, isFillFlat = false }: FilledCurveProps) {
  const gradientId = useId();
  const [first] = points;
  if (!first) return null;
  const curvePath = buildPolylinePath(points);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={isFillFlat ? 0.2 : 0.38} />
          <Stop offset="1" stopColor={color} stopOpacity={isFillFlat ? 0.2 : 0.02} />
        </LinearGradient>
      </Defs>
      <Path d={`${curvePath}V${baselineY}H${first.x}Z`} fill={`url(#${gradientId})`} />
      <Path d={curvePath} stroke={color} strokeWidth={2} />
    </>
  );
}

interface GraphHandleProps extends ViewProps {
  position: Point;
  color: string;
  /** Drawn inside a larger handle. */
  text?: string;
  isSelected?: boolean;
}

/** Only drawn and announced: the graph's gesture picks the nearest handle. */
export function GraphHandle({
  position,
  color,
  text,
  isSelected = false,
  ...viewProps
}: GraphHandleProps) {
  const diameter = text ? 24 : 11;
  const haloDiameter = diameter + 16;
  return (
    <View
      {...viewProps}
      style={[
        styles.centred,
        styles.halo,
        {
          left: position.x - haloDiameter / 2,
          top: position.y - haloDiameter / 2,
          width: haloDiameter,
          height: haloDiameter,
        },
        isSelected && { backgroundColor: withOpacity(color, 0.22) },
      ]}
    >
      <View
        style={[
          styles.centred,
          styles.handle,
          { width: diameter, height: diameter, borderColor: color },
          isSelected && styles.selectedHandle,
        ]}
      >
        {!!text && (
          <AppText variant="smallStrong" tone={isSelected ? 'onPrimary' : 'default'} isDense>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface AxisLabelProps {
  text: string;
  /** The centre of the label. */
  position: Point;
}

const AXIS_LABEL_WIDTH = 56;

export function AxisLabel({ text, position }: AxisLabelProps) {
  return (
    <AppText
      aria-hidden
      variant="rowNumber"
      tone="subtle"
      isDense
      style={[styles.axisLabel, { left: position.x - AXIS_LABEL_WIDTH / 2, top: position.y - 7 }]}
    >
      {text}
    </AppText>
  );
}

export const graphStyles = StyleSheet.create({
  graph: { flexGrow: 1, overflow: 'hidden' },
  /** Before the first layout, every handle lies in one corner. */
  unmeasured: { opacity: 0 },
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute' },
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  halo: { position: 'absolute' },
  handle: { borderWidth: 2, backgroundColor: colors.backgroundInset },
  selectedHandle: { borderColor: colors.foreground, backgroundColor: colors.foreground },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, textAlign: 'center' },
});
