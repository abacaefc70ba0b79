import Svg, { Rect } from 'react-native-svg';

import { colors, getTrackColor } from '@polyrow/theme';

const VIEW_SIZE = 32;
const UNLIT = colors.surfaceHigh;
/** A letter P made of steps, with the playhead on its third row. */
const CELL_COLORS = [
  [getTrackColor(0), getTrackColor(1), getTrackColor(3)],
  [getTrackColor(0), UNLIT, getTrackColor(3)],
  [colors.primaryText, colors.primaryText, colors.primaryText],
  [getTrackColor(0), UNLIT, UNLIT],
  [getTrackColor(0), UNLIT, UNLIT],
];

interface AppLogoProps {
  size: number;
}

export function AppLogo({ size }: AppLogoProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <Rect width={VIEW_SIZE} height={VIEW_SIZE} rx={7} fill={colors.surfaceMedium} />
      <Rect y={13.8} width={VIEW_SIZE} height={4.4} fill={colors.playheadFill} />
      {CELL_COLORS.flatMap((rowColors, row) =>
        rowColors.map((color, column) => (
          <Rect
            key={`${row}-${column}`}
            x={7 + column * 6.3}
            y={5.4 + row * 4.4}
            width={5.4}
            height={3.6}
            rx={1}
            fill={color}
          />
        )),
      )}
    </Svg>
  );
}
