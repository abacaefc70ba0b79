import type { HardwareKeyEvent, HardwareKeys } from '@polyrow/contracts';

/** The browser would scroll, press the focused button or open a dialog of its own for these. */
const PAGE_NAVIGATION_PATTERN = /^(Arrow|Page|Space$|Home$|End$)/;
const BROWSER_COMMAND_PATTERN = /^(Key[ABDEFGIKOSU]|Digit[1-5])$/;

function convertKeyEvent(event: KeyboardEvent): HardwareKeyEvent {
  return {
    code: event.code,
    character: event.key.length === 1 ? event.key.toLowerCase() : null,
    isDown: event.type === 'keydown',
    isRepeat: event.repeat,
    hasShift: event.shiftKey,
    hasAlt: event.altKey,
    hasCommand: event.metaKey || event.ctrlKey,
  };
}

function hasConflictingDefault({ code, hasCommand, hasShift }: HardwareKeyEvent): boolean {
  if (code === 'Enter') return hasCommand || hasShift;
  return PAGE_NAVIGATION_PATTERN.test(code) || (hasCommand && BROWSER_COMMAND_PATTERN.test(code));
}

function isTextField(target: EventTarget | null): boolean {
  return (
    (target instanceof HTMLInputElement && target.type !== 'checkbox') ||
    target instanceof HTMLTextAreaElement
  );
}

export const browserHardwareKeys: HardwareKeys = {
  subscribeToKeys(listener) {
    function handleKey(event: KeyboardEvent): void {
      if (isTextField(event.target)) {
        return;
      }
      const keyEvent = convertKeyEvent(event);
      if (hasConflictingDefault(keyEvent)) {
        event.preventDefault();
        event.stopPropagation();
      }
      listener(keyEvent);
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', handleKey, options);
    window.addEventListener('keyup', handleKey, options);
    return () => controller.abort();
  },
};
