export const MACRO_COMMAND_CODES = [
  'MAC1',
  'MAC2',
  'MAC3',
  'MAC4',
  'MAC5',
  'MAC6',
  'MAC7',
  'MAC8',
] as const;

export const COMMAND_CODES = [
  'RTRG',
  'CHNC',
  'GLID',
  'SSTA',
  'SLIC',
  'RSMP',
  'RSLC',
  'NTBL',
  'VOL',
  'PAN',
  'DLAY',
  'CUT',
  'REV',
  'PTCH',
  'RVOL',
  ...MACRO_COMMAND_CODES,
] as const;

export type CommandCode = (typeof COMMAND_CODES)[number];
