import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { textStyles, type TextVariant } from '@polyrow/theme';

import type { Rectangle } from '../geometry';

interface AreaSvgProps {
  area: Rectangle;
  children: ReactNode;
}

/** Covers one area of its parent; its children use the parent's coordinates. */
export function AreaSvg({ area: { x, y, width, height }, children }: AreaSvgProps) {
  return (
    <View aria-hidden style={[styles.area, { left: x, top: y }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface SvgLabelProps extends TextProps {
  variant: TextVariant;
  /** SVG text ignores the system's text size. */
  textScale: number;
}

export function SvgLabel({ variant, textScale, ...textProps }: SvgLabelProps) {
  const { fontFamily, fontSize } = textStyles[variant];
  return <Text fontFamily={fontFamily} fontSize={fontSize * textScale} {...textProps} />;
}

const styles = StyleSheet.create({ area: { position: 'absolute', pointerEvents: 'none' } });
