import type { KeyCombination } from './bindings';

const KEY_LABELS: Record<string, string> = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  BracketLeft: '[',
  BracketRight: ']',
  Comma: ',',
  Equal: '=',
  Escape: 'Esc',
  Minus: '-',
  PageDown: 'PgDn',
  PageUp: 'PgUp',
  Period: '.',
  Semicolon: ';',
  Slash: '/',
};

/** The legend of the key on a US keyboard. */
export function getKeyLabel(code: string): string {
  return KEY_LABELS[code] ?? code.replace(/^(Key|Digit)/, '');
}

function listModifierLabels(combination: KeyCombination, isApple: boolean): string[] {
  return [
    ...(combination.hasShift ? ['Shift'] : []),
    ...(combination.hasAlt ? [isApple ? 'Option' : 'Alt'] : []),
    ...(combination.hasCommand ? [isApple ? 'Cmd' : 'Ctrl'] : []),
  ];
}

export function listKeyLabels(combination: KeyCombination, isApple: boolean): string[] {
  return [...listModifierLabels(combination, isApple), getKeyLabel(combination.code)];
}

/** Names the key in words, because screen readers skip punctuation: "Cmd Period". */
export function describeCombination(combination: KeyCombination, isApple: boolean): string {
  const keyName = combination.code.replace(/^(Key|Digit)/, '').replace(/(.)([A-Z])/, '$1 $2');
  return [...listModifierLabels(combination, isApple), keyName].join(' ');
}
