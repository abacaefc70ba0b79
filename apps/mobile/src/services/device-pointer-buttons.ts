import { requireOptionalNativeModule } from 'expo';

interface PointerButtonsModule {
  observePresses(): Promise<void>;
  isSecondaryPress(): boolean;
}

/** modules/pointer-buttons. Null on Android. */
const pointerButtons = requireOptionalNativeModule<PointerButtonsModule>('PointerButtons');

/** Call it once the app's window is on screen. */
export function observePointerButtons(): void {
  void pointerButtons?.observePresses();
}

export function isSecondaryPress(): boolean {
  return pointerButtons?.isSecondaryPress() ?? false;
}
