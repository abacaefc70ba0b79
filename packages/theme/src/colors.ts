/** Applies `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color.slice(0, 7)}${alpha.toString(16).padStart(2, '0')}`;
}

export const colors = {
  background: '#0C0F14',
  backgroundInset: '#080A0F',
  surfaceLow: '#111620',
  surfaceMedium: '#161D28',
  surfaceHigh: '#1E2734',
  surfaceSelected: '#303C4E',
  outline: withOpacity('#FFFFFF', 0.08),
  outlineStrong: withOpacity('#FFFFFF', 0.14),
  gridLine: withOpacity('#FFFFFF', 0.05),
  backdrop: withOpacity('#04060A', 0.66),

  foreground: '#F4F7FA',
  foregroundMuted: '#A9B4C0',
  foregroundSubtle: '#8E9AAA',
  disabled: '#4A5565',
  placeholder: '#343E4C',

  primary: '#00B3A6',
  primaryText: '#3ADBCD',
  primaryTonal: withOpacity('#00B3A6', 0.16),
  /** Content on `primary`, on a track colour or on any other light fill. */
  onPrimary: '#04110F',
  record: '#FF5468',
  recordText: '#FF8291',
  warning: '#E6B85C',
  success: '#5BD08C',

  beatRow: '#141A24',
  barRow: '#1A222F',
  selectionFill: withOpacity('#6FA0FF', 0.17),
  playheadFill: withOpacity('#00B3A6', 0.2),
  cursor: '#FFFFFF',
  fieldInstrument: '#93B4DC',
  fieldVolume: '#86D9A0',
  fieldCommand: '#E9CF9C',
  fieldValue: '#F4F7FA',

  whiteKey: '#EDF1F6',
  whiteKeyShade: '#C3CBD8',
  whiteKeyLabel: '#303C4E',
  blackKey: '#2A3545',
  blackKeyShade: '#111620',
  faderCap: '#E3E9F1',
} as const;

export const trackColors = [
  '#FF8272',
  '#FFAB52',
  '#B79CFF',
  '#FFDC62',
  '#6FAAFF',
  '#FF8AC6',
  '#ABE26B',
  '#8FD8F7',
  '#F7708F',
  '#DDB48A',
  '#929FFF',
  '#D8E07A',
  '#63D384',
  '#E291F7',
  '#FFBFAE',
  '#B6C3D6',
] as const;

/** Wraps past the last colour. A negative `index` gives the colour of a muted track. */
export function getTrackColor(index: number): string {
  return trackColors[index % trackColors.length] ?? colors.foregroundSubtle;
}
