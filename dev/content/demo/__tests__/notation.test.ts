import { parsePart } from '../notation';

test('each step starts after the rows of the one before it', () => {
  const { steps, lengthRows } = parsePart('C4:3 .:2 Eb4 -:10 | F4:2');
  expect([steps.map(({ row }) => row), lengthRows]).toEqual([[0, 5, 6, 16], 18]);
});

test('pitches and names join into a chord', () => {
  const { steps } = parsePart('fifth+Ab4', { fifth: [53, 60] });
  expect(steps[0]?.notes).toEqual([53, 60, 68]);
});

test('velocities and command values are hexadecimal', () => {
  const { steps } = parsePart('C4@7F,GLID=10');
  expect(steps).toMatchObject([{ velocity: 127, cmds: [{ code: 'GLID', value: 16 }] }]);
});

test('a bar of the wrong length is refused', () => {
  expect(() => parsePart('C4:15 | D4')).toThrow('Bar line at row=15');
});

test('an unknown name is refused', () => {
  expect(() => parsePart('kik')).toThrow('text="kik"');
});
