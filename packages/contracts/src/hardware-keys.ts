import type { Unsubscribe } from './operation';

export interface HardwareKeyEvent {
  /** The physical key as a W3C code ("KeyZ", "ArrowUp"), whatever the keyboard layout. */
  code: string;
  /** The character that the layout gives the key, in lower case; null when unknown. */
  character: string | null;
  isDown: boolean;
  isRepeat: boolean;
  hasShift: boolean;
  hasAlt: boolean;
  /** Command or Control. */
  hasCommand: boolean;
}

/** Keys typed into a text field are not reported. */
export interface HardwareKeys {
  subscribeToKeys(listener: (event: HardwareKeyEvent) => void): Unsubscribe;
}
