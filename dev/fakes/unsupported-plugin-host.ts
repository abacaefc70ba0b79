import { ServiceError, type PluginHost } from '@polyrow/contracts';

const rejectCall = () => Promise.reject(new ServiceError('pluginFailed'));

/** A platform without plug-ins, as Android is. It needs no audio engine. */
export const unsupportedPluginHost: PluginHost = {
  readCatalog: async () => ({ isSupported: false, plugins: [] }),
  readDefaults: rejectCall,
  subscribeToStatus(listener) {
    listener({ catalogVersion: 0, instances: [] });
    return () => {};
  },
  restartPlaceholders() {},
  takeSnapshot: rejectCall,
  listFactoryPresets: rejectCall,
  loadFactoryPreset: rejectCall,
  loadPreset: rejectCall,
  savePreset: rejectCall,
  showView: rejectCall,
};
