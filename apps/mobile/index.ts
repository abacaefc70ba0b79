import { registerRootComponent } from 'expo';

import { DeviceRoot } from '@/services/DeviceRoot';

registerRootComponent(DeviceRoot);
