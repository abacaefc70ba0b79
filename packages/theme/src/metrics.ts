export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { cell: 6, pad: 8, control: 10, card: 12, sheet: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** The visible height of a control, centred in its touch target. */
  control: 36,
  controlLarge: 48,
  listItem: 54,
  icon: 20,
  iconSmall: 18,
  iconLarge: 22,
  header: 44,
  headerWide: 56,
  transportBar: 48,
  tabBar: 48,
  navigationRail: 76,
  inspector: 380,
  sheetMaxWidth: 560,
  contentMaxWidth: 720,
} as const;

export const gridSizes = {
  rowHeight: 24,
  trackHeaderHeight: 48,
  keypadHeight: 191,
  gutterWidth: 30,
  selectedTrackWidth: 210,
  trackWidth: 50,
  trackWidthWide: 150,
  fieldOffsets: { note: 12, instrument: 55, volume: 75, commands: [98, 155] },
  cursorBorderWidth: 2,
  heldNoteBarWidth: 3,
  chordBadge: { width: 12, height: 14 },
} as const;

export const breakpoints = {
  /** A landscape window below this height is a phone on its side. */
  shortHeight: 500,
  wideWidth: 740,
} as const;

export const motion = {
  pressScale: 0.96,
  pressMs: 110,
  transitionMs: 160,
  sheetMs: 240,
  toastMs: 3200,
  briefToastMs: 1400,
  meterFallMs: 300,
  peakHoldMs: 900,
  longPressMs: 450,
} as const;
