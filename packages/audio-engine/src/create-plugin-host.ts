import {
  ServiceError,
  type PluginDescription,
  type PluginHealth,
  type PluginHost,
  type PluginHostStatus,
  type PluginSnapshot,
} from '@polyrow/contracts';
import { LIMITS, pluginParameterSchema } from '@polyrow/project';

import type { NativeAudioEngine } from './create-audio-engine';
import type {
  NativePluginDescription,
  NativePluginSnapshot,
  PluginHost as PluginHostSpec,
} from './specs/PluginHost.nitro';

/** Follows PluginHealth in cpp/plugins/HostedPlugin.hpp. */
const PLUGIN_HEALTH_VALUES: readonly PluginHealth[] = ['ready', 'missing', 'failed', 'crashed'];
/** A plug-in can fail on the audio thread, which must not call into JavaScript. */
const STATUS_INTERVAL_MS = 250;

function convertDescription({
  isInstrument,
  ...fields
}: NativePluginDescription): PluginDescription {
  return { ...fields, kind: isInstrument ? 'instrument' : 'effect' };
}

/** Leaves out the parameters that a project could not store, such as one without a range. */
function convertSnapshot({ stateBlob, parameters }: NativePluginSnapshot): PluginSnapshot {
  const validParameters = parameters.flatMap(({ options, ...fields }) => {
    const choice = options.length > 0 ? { options } : {};
    const candidate = { ...fields, ...choice, defaultValue: fields.value };
    return pluginParameterSchema.safeParse(candidate).data ?? [];
  });
  return { stateBlob, parameters: validParameters.slice(0, LIMITS.pluginParameterCount) };
}

async function callPlugin<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw new ServiceError('pluginFailed', { cause: error });
  }
}

/** Call before the first update of audioEngine. */
export function createPluginHost(
  native: PluginHostSpec,
  audioEngine: NativeAudioEngine,
): PluginHost {
  audioEngine.connectPluginHost(native);

  function readStatus(): PluginHostStatus {
    const instances = native.listInstances().map((instance) => ({
      ...instance,
      health: PLUGIN_HEALTH_VALUES[instance.health] ?? 'failed',
    }));
    return { catalogVersion: native.getCatalogVersion(), instances };
  }

  async function takeSnapshot(instanceId: string): Promise<PluginSnapshot> {
    return convertSnapshot(await callPlugin(() => native.takeSnapshot(instanceId)));
  }

  return {
    async readCatalog() {
      const plugins = (await native.listPlugins()).map(convertDescription);
      plugins.sort((first, second) => first.name.localeCompare(second.name));
      return { isSupported: native.isSupported(), plugins };
    },
    readDefaults: (componentId) =>
      callPlugin(() => native.readDefaults(componentId)).then(convertSnapshot),

    subscribeToStatus(listener) {
      let reportedJson = '';
      function reportChange() {
        const status = readStatus();
        const json = JSON.stringify(status);
        if (json === reportedJson) return;
        reportedJson = json;
        listener(status);
      }
      reportChange();
      const timer = setInterval(reportChange, STATUS_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    restartPlaceholders() {
      native.requestRestart();
      audioEngine.applyUpdate({});
    },

    takeSnapshot,
    listFactoryPresets: (instanceId) => callPlugin(() => native.listFactoryPresets(instanceId)),
    async loadFactoryPreset(instanceId, presetIndex) {
      await callPlugin(() => native.loadFactoryPreset(instanceId, presetIndex));
      return takeSnapshot(instanceId);
    },
    async loadPreset(instanceId, stateBlob) {
      await callPlugin(() => native.loadPreset(instanceId, stateBlob));
      return takeSnapshot(instanceId);
    },
    savePreset: (instanceId) => callPlugin(() => native.savePreset(instanceId)),
    showView: (instanceId) => callPlugin(() => native.showView(instanceId)),
  };
}
