const SCENE_SELECTOR = '[data-testid="scene"]';
const HIDDEN_SCENE_SELECTOR = `${SCENE_SELECTOR}[aria-hidden="true"]`;

/**
 * On a phone, react-native-screens detaches a hidden scene: it keeps its layout, but is neither
 * drawn nor focusable, and is drawn anew when it is attached. A browser does the same for content
 * far outside the viewport. An inherited property would restyle every element on each switch.
 */
export function emulateDetachedScenes(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${SCENE_SELECTOR} { position: absolute; inset: 0; contain: strict }
    ${HIDDEN_SCENE_SELECTOR} { transform: translateX(-100000px) }
  `;
  document.head.append(style);
  window.addEventListener('keydown', skipHiddenScenes, { capture: true });
}

function skipHiddenScenes({ key }: KeyboardEvent): void {
  if (key !== 'Tab') return;
  for (const scene of document.querySelectorAll<HTMLElement>(HIDDEN_SCENE_SELECTOR)) {
    scene.inert = true;
    setTimeout(() => (scene.inert = false));
  }
}
