import { appendTap, estimateBpm } from '../tap-tempo';

const tapAt = (timesMs) => timesMs.reduce((taps, nowMs) => appendTap(taps, nowMs), []);

test('one tap gives no tempo', () => {
  expect(estimateBpm(tapAt([0]))).toBeNull();
});

test('uneven taps are averaged', () => {
  expect(estimateBpm(tapAt([0, 480, 1010, 1500]))).toBe(120);
});

test('a long pause starts a new series', () => {
  expect(estimateBpm(tapAt([0, 500, 9000, 10000]))).toBe(60);
});
