import fc from 'fast-check';
import { applyPatches, enablePatches } from 'immer';

import { createPatches } from '../storage/create-patches';

enablePatches();

const SEED = 20270110;

const { record: jsonRecord } = fc.letrec((tie) => ({
  value: fc.oneof({ maxDepth: 3 }, fc.constantFrom(null, 0, 1, 'a'), tie('list'), tie('record')),
  list: fc.array(tie('value'), { maxLength: 5 }),
  record: fc.dictionary(fc.constantFrom('a', 'b', 'c'), tie('value'), { noNullPrototype: true }),
}));

test('the patches turn any record into any other', () => {
  fc.assert(
    fc.property(jsonRecord, jsonRecord, (previous, next) => {
      expect(applyPatches(previous, createPatches(previous, next))).toEqual(next);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('the patches follow lists that share items in any order', () => {
  const items = [{ id: 1 }, { id: 2 }, { id: 3, name: 'c' }];
  const list = fc.record({ items: fc.array(fc.constantFrom(...items), { maxLength: 6 }) });
  fc.assert(
    fc.property(list, list, (previous, next) => {
      expect(applyPatches(previous, createPatches(previous, next)).items).toEqual(next.items);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('an equal copy needs no patch', () => {
  fc.assert(
    fc.property(jsonRecord, (record) => {
      expect(createPatches(record, JSON.parse(JSON.stringify(record)))).toEqual([]);
    }),
    { seed: SEED },
  );
});

test('deleting the first of many items is one patch', () => {
  const items = Array.from({ length: 200 }, (_, id) => ({ id }));
  expect(createPatches({ items }, { items: items.slice(1) })).toEqual([
    { op: 'remove', path: ['items', 0] },
  ]);
});
