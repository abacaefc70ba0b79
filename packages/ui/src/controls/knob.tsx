import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, radii, sizes, spacing } from '@polyrow/theme';

import { AnimatedPath } from '../foundation/animated-path';
import { AppText } from '../foundation/app-text';
import { useValueDrag, type NormalizedControlProps } from './use-value-drag';
import { SourceText } from './value-source';

const DRAG_TRAVEL = 200;
const SWEEP_RADIANS = 1.5 * Math.PI;
// The dial is drawn in a 50 x 50 box centred on the origin.
const ARC_RADIUS = 23;
const CAP_RADIUS = 17;

function formatDialPoint(value: number, radius: number): string {
  'worklet';
  const angle = (value - 0.5) * SWEEP_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function buildArcPath(origin: number, value: number): string {
  'worklet';
  const start = Math.min(origin, value);
  // A minimum length leaves a dot at the origin.
  const end = Math.max(origin, value, start + 0.002);
  const largeArcFlag = (end - start) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${formatDialPoint(start, ARC_RADIUS)}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${formatDialPoint(end, ARC_RADIUS)}`;
}

export interface KnobProps extends NormalizedControlProps {
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  color?: string;
  /** Draws the arc from the centre. */
  isBipolar?: boolean;
  isAutomated?: boolean;
  /** `inline` puts the text beside the dial. */
  layout?: 'stacked' | 'inline';
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Knob(props: KnobProps) {
  const {
    label,
    valueText,
    valueSource,
    color = colors.primary,
    isBipolar = false,
    isAutomated = false,
  } = props;
  const isInline = props.layout === 'inline';
  const size = props.size ?? (isInline ? sizes.touchTarget : 50);
  const { position, dragValue, detectorProps, viewProps } = useValueDrag(
    {
      ...props,
      label: props.accessibilityLabel ?? label,
      valueText: isAutomated ? `${valueText}, automated` : valueText,
    },
    { axis: 'y', travel: DRAG_TRAVEL },
  );
  const arcProps = useAnimatedProps(() => ({
    d: buildArcPath(isBipolar ? 0.5 : 0, position.get()),
  }));
  const pointerProps = useAnimatedProps(() => ({
    d: `M${formatDialPoint(position.get(), 5)}L${formatDialPoint(position.get(), 13.5)}`,
  }));

  return (
    <GestureDetector {...detectorProps}>
      <View
        {...viewProps}
        style={[
          isInline ? styles.inline : styles.stacked,
          props.isDisabled && styles.disabled,
          props.style,
        ]}
      >
        <Svg width={size} height={size} viewBox="-25 -25 50 50" fill="none" strokeLinecap="round">
          <Path d={buildArcPath(0, 1)} stroke={colors.surfaceSelected} strokeWidth={3.5} />
          <AnimatedPath animatedProps={arcProps} stroke={color} strokeWidth={3.5} />
          <Circle r={CAP_RADIUS} fill={colors.surfaceHigh} stroke={colors.outlineStrong} />
          <AnimatedPath animatedProps={pointerProps} stroke={colors.foreground} strokeWidth={2.2} />
        </Svg>
        <View style={isInline ? styles.inlineTexts : styles.stackedTexts}>
          <View style={styles.labelRow}>
            {isAutomated && <View style={[styles.dot, { backgroundColor: color }]} />}
            <AppText variant="captionMedium" tone="muted" isDense style={styles.text}>
              {label}
            </AppText>
          </View>
          <AppText variant="field" isDense style={styles.text}>
            {valueSource ? (
              <SourceText source={valueSource} dragValue={dragValue} valueText={valueText} />
            ) : (
              valueText
            )}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stacked: { minWidth: sizes.touchTarget, alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  stackedTexts: { maxWidth: '100%', alignItems: 'center', marginTop: -spacing.xxs },
  inlineTexts: { flexShrink: 1 },
  labelRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, maxWidth: '100%' },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
