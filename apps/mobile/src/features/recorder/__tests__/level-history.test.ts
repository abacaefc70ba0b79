import { BAR_INTERVAL_MS, createLevelHistory, MAX_BAR_COUNT } from '../level-history';

function startHistory() {
  jest.useFakeTimers();
  const history = createLevelHistory();
  history.clearLevels();
  return history;
}

afterEach(() => jest.useRealTimers());

test('a bar holds the highest peak of its interval', () => {
  const history = startHistory();
  history.addPeaks([0.1, 0.5]);
  history.addPeaks([0.2, 0.1]);
  jest.advanceTimersByTime(BAR_INTERVAL_MS);
  expect(history.getLevels().bars).toEqual([0.5]);
});

test('a clip is remembered after its bar has scrolled away', () => {
  const history = startHistory();
  history.addPeaks([1, 0]);
  history.addPeaks([0, 0]);
  jest.advanceTimersByTime(2 * MAX_BAR_COUNT * BAR_INTERVAL_MS);
  expect(history.getLevels()).toEqual({ bars: Array(MAX_BAR_COUNT).fill(0), highestPeak: 1 });
});
