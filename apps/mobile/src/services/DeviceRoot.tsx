import { App } from '@/App';

import { createDeviceServices } from './create-device-services';
import { useHardwareKeyCapture } from './useHardwareKeyCapture';

const services = createDeviceServices();

export function DeviceRoot() {
  useHardwareKeyCapture();
  return <App services={services} />;
}
