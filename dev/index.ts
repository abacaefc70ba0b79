import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { emulateDetachedScenes } from './page/detached-scenes';
import { PreviewRoot } from './page/PreviewRoot';

// Otherwise the browser scrolls the page to reach a sheet that is still sliding in.
document.getElementById('root')?.style.setProperty('overflow', 'clip');

emulateDetachedScenes();

// Safari has no idle callbacks, which React Native provides.
window.requestIdleCallback ??= (callback) => window.setTimeout(callback);
window.cancelIdleCallback ??= (handle) => window.clearTimeout(handle);

registerRootComponent(PreviewRoot);
