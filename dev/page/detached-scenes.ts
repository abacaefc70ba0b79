const SCENE_SELECTOR = '[data-testid="scene"]';
const HIDDEN_SCENE_SELECTOR = `${SCENE_SELECTOR}[aria-hidden="true"]`;
/** The tabs under a page. The stack's web version hides them with display: none, which drops their layout. */
const COVERED_TABS_SELECTOR = `[aria-hidden="true"][style*="display: none"]:has(${SCENE_SELECTOR})`;
const DETACHED_SELECTOR = `${HIDDEN_SCENE_SELECTOR}, ${COVERED_TABS_SELECTOR}`;

/**
 * On a phone, react-native-screens detaches a hidden scene: it keeps its layout, but is neither
 * drawn nor focusable, and is drawn anew when it is attached. A browser does the same for content
 * far outside the viewport. An inherited property would restyle every element on each switch.
 */
export function emulateDetachedScenes(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${SCENE_SELECTOR} { position: absolute; inset: 0; contain: strict }
    ${COVERED_TABS_SELECTOR} { display: flex !important }
    ${DETACHED_SELECTOR} { transform: translateX(-100000px) }
  `;
  document.head.append(style);
  window.addEventListener('keydown', skipHiddenScenes, { capture: true });
}

function skipHiddenScenes({ key }: KeyboardEvent): void {
  if (key !== 'Tab') return;
  for (const scene of document.querySelectorAll<HTMLElement>(DETACHED_SELECTOR)) {
    scene.inert = true;
    setTimeout(() => (scene.inert = false));
  }
}
