import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { PreviewRoot } from './page/PreviewRoot';

// Otherwise the browser scrolls the page to reach a sheet that is still sliding in.
document.getElementById('root')?.style.setProperty('overflow', 'clip');

registerRootComponent(PreviewRoot);
