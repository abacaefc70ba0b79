import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { PreviewRoot } from './page/PreviewRoot';

registerRootComponent(PreviewRoot);
