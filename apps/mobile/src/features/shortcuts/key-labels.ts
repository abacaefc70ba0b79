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

export function listKeyLabels(combination: KeyCombination, isApple: boolean): string[] {
  return [
    ...(combination.hasShift ? ['Shift'] : []),
    ...(combination.hasAlt ? [isApple ? 'Option' : 'Alt'] : []),
    ...(combination.hasCommand ? [isApple ? 'Cmd' : 'Ctrl'] : []),
    getKeyLabel(combination.code),
  ];
}
