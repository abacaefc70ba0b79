import { getHeapOperationCount, loadHybridObject } from '..';

test.each(['AudioEngine', 'SampleTools'] as const)('loads the %s hybrid object', (name) => {
  expect(loadHybridObject(name).name).toBe(name);
});

test('creates a separate instance for each call', () => {
  expect(loadHybridObject('SampleTools').equals(loadHybridObject('SampleTools'))).toBe(false);
});

test('throws when a disposed object is used', () => {
  const sampleTools = loadHybridObject('SampleTools');
  sampleTools.dispose();

  expect(() => sampleTools.name).toThrow('NativeState');
});

test('counts native allocations', () => {
  const countBefore = getHeapOperationCount();
  loadHybridObject('SampleTools');

  expect(getHeapOperationCount()).toBeGreaterThan(countBefore);
});
