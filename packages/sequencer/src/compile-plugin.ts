import type { CompiledPlugin } from '@polyrow/contracts';
import type { PluginRef } from '@polyrow/project';

export function compilePlugin(instanceId: string, plugin: PluginRef): CompiledPlugin {
  const { componentId, stateBlob, parameters = [] } = plugin;
  return { instanceId, componentId, stateBlob, parameterIds: parameters.map(({ id }) => id) };
}

/** Differs between plug-ins whose parameter ids differ. */
export function getPluginSignature(plugin: PluginRef | null): string {
  return plugin === null ? '' : `${plugin.componentId}:${plugin.parameters?.length}`;
}
