import { createTimeSlicer } from '../time-slicer';

afterEach(() => jest.restoreAllMocks());

test('work resumes while timers are stopped, as in the background on Android', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  await expect(createTimeSlicer()()).resolves.toBeUndefined();
});
