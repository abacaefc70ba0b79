const SCENE_SELECTOR = '[data-testid="tab-scene"]';
const HIDDEN_SCENE_SELECTOR = `${SCENE_SELECTOR}[aria-hidden="true"]`;

/**
 * On a phone, react-native-screens detaches a hidden tab: it keeps its layout, but is neither
 * drawn nor focusable. In a browser its Screen is a view without a style. These rules change no
 * inherited property, because that would restyle every element of two tabs on each switch.
 */
export function emulateDetachedTabs(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${SCENE_SELECTOR} { position: absolute; inset: 0; contain: strict }
    ${HIDDEN_SCENE_SELECTOR} { transform: scale(0) }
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
