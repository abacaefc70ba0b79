const CONTROLLER_NAMES: Record<number, string> = {
  1: 'Mod wheel',
  2: 'Breath',
  4: 'Foot pedal',
  5: 'Glide time',
  7: 'Volume',
  10: 'Pan',
  11: 'Expression',
  64: 'Sustain',
  65: 'Glide',
  71: 'Resonance',
  72: 'Release',
  73: 'Attack',
  74: 'Cutoff',
  75: 'Decay',
  91: 'Reverb',
  93: 'Chorus',
};

/** Bank select has a field of its own, and the numbers from 120 are channel mode messages. */
const BANK_CONTROLLERS = [0, 32];
const LANE_CONTROLLERS = Array.from({ length: 120 }, (_, cc) => cc).filter(
  (cc) => !BANK_CONTROLLERS.includes(cc),
);

export const NAMED_CONTROLLERS = LANE_CONTROLLERS.filter((cc) => cc in CONTROLLER_NAMES);
export const OTHER_CONTROLLERS = LANE_CONTROLLERS.filter((cc) => !(cc in CONTROLLER_NAMES));

export function formatController(cc: number): string {
  return `CC ${String(cc).padStart(2, '0')}`;
}

export function getControllerName(cc: number): string {
  return CONTROLLER_NAMES[cc] ?? `Controller ${cc}`;
}
