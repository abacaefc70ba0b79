import type { OperationOptions, Unsubscribe } from '@polyrow/contracts';

import type { HostFunctions, MethodCall, PageFunctions } from '../rpc/protocol';

interface CallDispatcher extends Omit<HostFunctions, 'setSimulatedStates'> {
  cancelAllCalls(): void;
}

const PARENT_SEGMENT_PATTERN = /(^|[\\/])\.\.([\\/]|$)/;

function containsParentSegment(value: unknown): boolean {
  if (typeof value === 'string') return PARENT_SEGMENT_PATTERN.test(value);
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return Object.values(value).some(containsParentSegment);
}

function getOwnValue(owner: unknown, name: string): unknown {
  return Object.entries(owner ?? {}).find(([key]) => key === name)?.[1];
}

/** Runs the page's calls on services, by name, so a new method needs no change here. */
export function createCallDispatcher(
  services: object,
  invokeCallback: PageFunctions['invokeCallback'],
): CallDispatcher {
  const cancelFunctions = new Map<number, () => void>();

  function applyCall(call: MethodCall, ...extraArguments: unknown[]): unknown {
    const qualifiedName = `${call.serviceName}.${call.methodName}`;
    const service = getOwnValue(services, call.serviceName);
    const method = getOwnValue(service, call.methodName);
    if (typeof method !== 'function') throw new Error(`The preview host has no ${qualifiedName}`);
    // The file storage checks its own paths, and its other arguments are file content.
    if (call.serviceName !== 'fileStorage' && containsParentSegment(call.arguments)) {
      throw new Error(`An argument of ${qualifiedName} contains the path segment ".."`);
    }
    return method.call(service, ...call.arguments, ...extraArguments);
  }

  return {
    callMethod: async (call) => applyCall(call),

    async runOperation(callId, call) {
      const controller = new AbortController();
      const options: OperationOptions = {
        onProgress: (fraction) => invokeCallback(callId, fraction),
        signal: controller.signal,
      };
      cancelFunctions.set(callId, () => controller.abort());
      try {
        return await applyCall(call, options);
      } finally {
        cancelFunctions.delete(callId);
      }
    },

    startSubscription(callId, call) {
      const listener = (value: unknown) => invokeCallback(callId, value);
      cancelFunctions.set(callId, applyCall(call, listener) as Unsubscribe);
    },

    cancelCall(callId) {
      cancelFunctions.get(callId)?.();
      cancelFunctions.delete(callId);
    },

    cancelAllCalls() {
      for (const cancel of cancelFunctions.values()) cancel();
      cancelFunctions.clear();
    },
  };
}
