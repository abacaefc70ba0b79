import { convertDbToFaderPosition, convertFaderPositionToDb, formatVolume } from '../fader-law';

const POSITIONS = Array.from({ length: 101 }, (_, index) => index / 100);

test('the fader spans the whole volume range', () => {
  expect([0, 1].map(convertFaderPositionToDb)).toEqual([-60, 12]);
});

test('the volume rises with the position', () => {
  const volumes = POSITIONS.map(convertFaderPositionToDb);
  expect(volumes).toEqual([...volumes].sort((first, second) => first - second));
});

test.each([-60, -40, -18, -6.5, 0, 3, 12])('%d dB survives a round trip', (db) => {
  expect(convertFaderPositionToDb(convertDbToFaderPosition(db))).toBe(db);
});

test('more than half of the travel lies above -18 dB', () => {
  expect(convertDbToFaderPosition(-18)).toBeLessThan(0.5);
});

test('a fader near 0 dB rests on it', () => {
  expect(convertFaderPositionToDb(convertDbToFaderPosition(-0.2))).toBe(0);
});

test('the lowest volume reads as silence', () => {
  expect(formatVolume(-60)).toBe('−∞');
});
