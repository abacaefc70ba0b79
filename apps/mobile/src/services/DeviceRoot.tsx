import { useEffect } from 'react';

import { App } from '@/App';

import { createDeviceServices } from './create-device-services';
import { observePointerButtons } from './device-pointer-buttons';
import { useHardwareKeyCapture } from './useHardwareKeyCapture';

const services = createDeviceServices();

export function DeviceRoot() {
  useHardwareKeyCapture();
  useEffect(() => observePointerButtons(), []);
  return <App services={services} />;
}
