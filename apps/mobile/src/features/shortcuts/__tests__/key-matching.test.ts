import { SHORTCUT_BINDINGS } from '../bindings';
import { findNoteKeySemitone, findShortcutAction } from '../key-matching';

const bindings = Object.entries(SHORTCUT_BINDINGS);

function createKeyEvent(fields) {
  const modifiers = { hasShift: false, hasAlt: false, hasCommand: false };
  return { character: null, isDown: true, isRepeat: false, ...modifiers, ...fields };
}

test('every combination finds its own action, so none is bound twice', () => {
  for (const [actionId, { combinations }] of bindings) {
    for (const combination of combinations)
      expect(findShortcutAction(createKeyEvent(combination))).toBe(actionId);
  }
});

test('every action has a binding that a compact keyboard can type', () => {
  const missingKeyPattern = /^(F\d|Numpad|Page|Home|End|Insert|Delete|Escape)/;
  const unreachable = bindings.filter(([, binding]) =>
    missingKeyPattern.test(binding.combinations[0].code),
  );
  expect(unreachable).toEqual([]);
});

test('no shortcut without a modifier is a note key', () => {
  const plainCodes = bindings
    .flatMap(([, binding]) => binding.combinations)
    .filter(({ hasShift, hasAlt, hasCommand }) => !hasShift && !hasAlt && !hasCommand)
    .map(({ code }) => code);
  expect(plainCodes.filter((code) => findNoteKeySemitone(code) !== null)).toEqual([]);
});

test.each([
  ['QWERTZ', 'KeyY', 'z'],
  ['AZERTY', 'KeyW', 'z'],
  ['a Cyrillic layout', 'KeyZ', 'я'],
])('undo is on the Z of %s', (_, code, character) => {
  expect(findShortcutAction(createKeyEvent({ code, character, hasCommand: true }))).toBe('undo');
});

test.each([
  ['ArrowDown', 'moveDown'],
  ['Space', null],
])('holding %s repeats %s', (code, expectedAction) => {
  expect(findShortcutAction(createKeyEvent({ code, isRepeat: true }))).toBe(expectedAction);
});
