import type { HardwareKeyEvent } from '@polyrow/contracts';

import { NOTE_KEY_ROWS, SHORTCUT_BINDINGS } from './bindings';
import type { KeyCombination, ShortcutActionId } from './bindings';

const ACTION_IDS = Object.keys(SHORTCUT_BINDINGS) as ShortcutActionId[];

/** The Latin letter that the layout prints on the key, or else the letter of its position. */
export function findTypedLetter({ character, code }: HardwareKeyEvent): string | null {
  if (character !== null && /^[a-z]$/.test(character)) return character.toUpperCase();
  const isPunctuation = character !== null && /^[ -~]$/.test(character);
  return code.startsWith('Key') && !isPunctuation ? code.slice('Key'.length) : null;
}

function matchesCombination(event: HardwareKeyEvent, combination: KeyCombination): boolean {
  const followsLayout = event.hasCommand && combination.code.startsWith('Key');
  const code = followsLayout ? `Key${findTypedLetter(event)}` : event.code;
  return (
    code === combination.code &&
    event.hasCommand === combination.hasCommand &&
    event.hasShift === combination.hasShift &&
    event.hasAlt === combination.hasAlt
  );
}

export function findShortcutAction(event: HardwareKeyEvent): ShortcutActionId | null {
  if (!event.isDown) return null;
  const actionId = ACTION_IDS.find((id) =>
    SHORTCUT_BINDINGS[id].combinations.some((keys) => matchesCombination(event, keys)),
  );
  if (actionId === undefined) return null;
  return event.isRepeat && !SHORTCUT_BINDINGS[actionId].isRepeating ? null : actionId;
}

/** Semitones above the lowest note key, or null when the key plays no note. */
export function findNoteKeySemitone(code: string): number | null {
  const row = NOTE_KEY_ROWS.find(({ codes }) => codes.includes(code));
  return row ? row.firstSemitone + row.codes.indexOf(code) : null;
}
