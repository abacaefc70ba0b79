import { MIXER_PARAMETERS } from '@polyrow/project';
import type { ValueSource } from '@polyrow/ui';

const { min: MIN_DB, max: MAX_DB } = MIXER_PARAMETERS.volumeDb;
/** A fader this near to 0 dB rests on it. */
const UNITY_DETENT_DB = 0.3;

/** Most of the travel goes to the levels at which a mix is balanced. */
const BREAKPOINTS = [
  { position: 0, db: MIN_DB },
  { position: 0.08, db: -45 },
  { position: 0.24, db: -28 },
  { position: 0.4, db: -18 },
  { position: 0.56, db: -10 },
  { position: 0.8, db: 0 },
  { position: 1, db: MAX_DB },
] as const;

type Scale = 'position' | 'db';

function interpolateLaw(value: number, from: Scale, to: Scale): number {
  'worklet';
  let start: Record<Scale, number> = BREAKPOINTS[0];
  for (const end of BREAKPOINTS.slice(1)) {
    if (value <= end[from]) {
      const fraction = Math.max(0, (value - start[from]) / (end[from] - start[from]));
      return start[to] + fraction * (end[to] - start[to]);
    }
    start = end;
  }
  return start[to];
}

export function convertDbToFaderPosition(db: number): number {
  return interpolateLaw(db, 'db', 'position');
}

/** Rounds to 0.1 dB. */
export function convertFaderPositionToDb(position: number): number {
  const db = interpolateLaw(position, 'position', 'db');
  return Math.abs(db) < UNITY_DETENT_DB ? 0 : Math.round(db * 10) / 10;
}

/** Without the unit, for example "−3.0". The lowest volume is silence. */
export function formatVolume(db: number): string {
  if (db <= MIN_DB) return '−∞';
  return `${db > 0 ? '+' : ''}${db.toFixed(1).replace('-', '−')}`;
}

/** The value props of a fader that shows volumeDb. */
export function getFaderProps(volumeDb: number, onVolumeChange: (volumeDb: number) => void) {
  return {
    value: convertDbToFaderPosition(volumeDb),
    valueText: `${formatVolume(volumeDb)} dB`,
    defaultValue: convertDbToFaderPosition(0),
    accessibilityStep: 0.024,
    onChange: (position: number) => onVolumeChange(convertFaderPositionToDb(position)),
  };
}

/** Takes a source of the volume parameter, whose positions are linear in decibels. */
export function convertSourceToFader({ input, getValue }: ValueSource): ValueSource {
  return {
    input,
    getValue: () => {
      'worklet';
      const position = getValue();
      return position === null
        ? null
        : interpolateLaw(MIN_DB + position * (MAX_DB - MIN_DB), 'db', 'position');
    },
    formatValue: (position) => formatVolume(convertFaderPositionToDb(position)),
  };
}
