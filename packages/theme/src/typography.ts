/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  semibold: 'Roboto_600SemiBold',
  bold: 'Roboto_700Bold',
  mono: 'GeistMono_400Regular',
  monoSemibold: 'GeistMono_600SemiBold',
} as const;

const { regular, medium, semibold, bold, mono, monoSemibold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  title: { fontFamily: bold, fontSize: 17, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 17 },
  labelMedium: { fontFamily: medium, fontSize: 13, lineHeight: 17 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: medium, fontSize: 12, lineHeight: 15 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 15 },
  small: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },

  timer: { fontFamily: mono, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  readout: { fontFamily: monoSemibold, fontSize: 24, lineHeight: 30 },
  transport: { fontFamily: monoSemibold, fontSize: 15, lineHeight: 18 },
  note: { fontFamily: monoSemibold, fontSize: 13, lineHeight: 16 },
  field: { fontFamily: mono, fontSize: 12, lineHeight: 15 },
  fieldStrong: { fontFamily: monoSemibold, fontSize: 12, lineHeight: 15 },
  rowNumber: { fontFamily: mono, fontSize: 11, lineHeight: 14 },
  rowNumberStrong: { fontFamily: monoSemibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** Upper limits on the system's text scale. `dense` is for text inside a control of fixed size. */
export const fontScaleLimits = { content: 1.8, dense: 1.2 } as const;
