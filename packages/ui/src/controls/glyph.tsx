import Svg, { Path } from 'react-native-svg';

import { colors } from '@polyrow/theme';

/** Stroked paths in a 28 x 20 box. */
export const GLYPH_PATHS = {
  cube: 'M14 2l7 4v8l-7 4-7-4V6zM7 6l7 4 7-4M14 10v8',
  saws: 'M2 14L13 4v10L24 4v10M5 18L16 8',
  phase: 'M2 10c1-9 4-9 5-1 2 11 13 11 19 1',
  lowPass: 'M3 8h11c3 0 3-4 5-4s3 8 6 13',
  partials: 'M3 3v14M8.5 6v11M14 9v8M19.5 12v5M25 15v2',
  grains: 'M3 11h.1M8 5h.1M9 15h.1M13 10h.1M18 4h.1M19 15h.1M24 9h.1',
  waveform: 'M3 9v2M7 6v8M11 2v16M15 5v10M19 7v6M23 9v2',
  equalizer: 'M1 13c3-5 4-8 6-8 3 0 5 10 8 10s4-9 8-9h4',
  saturation: 'M2 16h4c8 0 5-12 13-12h7',
  compressor: 'M3 17L13 7l12-3',
  reels: 'M8 15a5 5 0 1 1 .1 0H20a5 5 0 1 0-.1 0',
  disc: 'M14 2a8 8 0 1 0 .1 0M14 8.5a1.5 1.5 0 1 0 .1 0M9 10a5 5 0 0 1 5-5',
  gate: 'M2 16h6V4h12v12h6',
  transient: 'M2 17h3L8 3c2 10 6 13 18 14',
  echoes: 'M4 2v16M12 5v10M19 7.5v5M25 9.5v1',
  reverb: 'M5 10h.1M10 6a6 6 0 0 1 0 8M15 4a10 10 0 0 1 0 12M20 2a14 14 0 0 1 0 16',
  steps: 'M2 16h5v-5h5V5h5v4h4v5h5',
  sines: 'M2 10c4-10 8-10 12 0s8 10 12 0M2 14c5-2 8-10 13-9s6 5 11 1',
  stereo: 'M11 4a6 6 0 1 0 .1 0M17 4a6 6 0 1 0 .1 0',
  limiter: 'M2 3h24M2 17L9 7h4l4 9 4-9h5',
} as const;

export type GlyphName = keyof typeof GLYPH_PATHS;

export interface GlyphProps {
  name: GlyphName;
  color?: string;
}

export function Glyph({ name, color = colors.foregroundMuted }: GlyphProps) {
  return (
    <Svg width={28} height={20} viewBox="0 0 28 20">
      <Path
        d={GLYPH_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={name === 'grains' ? 3.2 : 1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
