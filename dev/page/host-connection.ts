import { createBirpc } from 'birpc';

import { ServiceError, type OperationOptions, type Unsubscribe } from '@polyrow/contracts';

import { decodeMessage, encodeMessage } from '../rpc/codec';
import {
  getHostPort,
  type HostFunctions,
  type MethodCall,
  type PageFunctions,
  type SimulatedStates,
} from '../rpc/protocol';

export interface HostConnection {
  /** Returns a proxy that forwards every method, except overrides, to the host's service. */
  getService<Service extends object>(serviceName: string, overrides?: Partial<Service>): Service;
  setSimulatedStates(states: SimulatedStates): void;
}

interface HostListeners {
  onFrames(frames: Float32Array): void;
  onClose(): void;
}

type Callback = (value: never) => void;

const PROFILE_ID_KEY = 'polyrow.previewProfileId';
const NO_TIMEOUT = -1;

function getProfileId(): string {
  const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_ID_KEY, profileId);
  return profileId;
}

function isOperationOptions(value: unknown): value is OperationOptions {
  return (
    typeof value === 'object' && value !== null && ('onProgress' in value || 'signal' in value)
  );
}

/** MessagePack would turn an omitted argument into null, which defeats default values. */
function removeOmittedArguments(values: unknown[]): unknown[] {
  return values.slice(0, values.findLastIndex((value) => value !== undefined) + 1);
}

export async function connectToHost({ onFrames, onClose }: HostListeners): Promise<HostConnection> {
  const hostPort = getHostPort(Number(location.port));
  const socket = new WebSocket(`ws://127.0.0.1:${hostPort}/${getProfileId()}`);
  socket.binaryType = 'arraybuffer';
  socket.addEventListener('close', onClose);

  const callbacks = new Map<number, Callback>();
  let latestCallId = 0;

  const host = createBirpc<HostFunctions, PageFunctions>(
    {
      invokeCallback: (callId, value) => callbacks.get(callId)?.(value as never),
      playFrames: onFrames,
    },
    {
      post: (message) => socket.send(message),
      on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
      serialize: encodeMessage,
      deserialize: decodeMessage,
      timeout: NO_TIMEOUT,
    },
  );

  function startSubscription(call: MethodCall, listener: Callback): Unsubscribe {
    const callId = ++latestCallId;
    callbacks.set(callId, listener);
    void host.startSubscription(callId, call);
    return () => {
      callbacks.delete(callId);
      void host.cancelCall(callId);
    };
  }

  async function runOperation(call: MethodCall, { onProgress, signal }: OperationOptions) {
    if (signal?.aborted) throw new ServiceError('cancelled');
    const callId = ++latestCallId;
    const cancelCall = () => void host.cancelCall(callId);
    if (onProgress) callbacks.set(callId, onProgress);
    signal?.addEventListener('abort', cancelCall);
    try {
      return await host.runOperation(callId, call);
    } finally {
      callbacks.delete(callId);
      signal?.removeEventListener('abort', cancelCall);
    }
  }

  /** The last argument decides the kind of call: a listener, OperationOptions, or plain data. */
  function forwardCall(call: MethodCall): unknown {
    const lastArgument = call.arguments.at(-1);
    const leadingCall = { ...call, arguments: call.arguments.slice(0, -1) };
    if (typeof lastArgument === 'function') {
      return startSubscription(leadingCall, lastArgument as Callback);
    }
    return isOperationOptions(lastArgument)
      ? runOperation(leadingCall, lastArgument)
      : host.callMethod(call);
  }

  await new Promise((resolve) => socket.addEventListener('open', resolve));

  return {
    getService: <Service extends object>(serviceName: string, overrides: Partial<Service> = {}) =>
      new Proxy(overrides as Service, {
        get(target, methodName) {
          // React's development build probes props for symbols and for members of Object.
          if (typeof methodName === 'symbol' || methodName in target) {
            return Reflect.get(target, methodName);
          }
          return (...values: unknown[]) =>
            forwardCall({ serviceName, methodName, arguments: removeOmittedArguments(values) });
        },
      }),
    setSimulatedStates: (states) => void host.setSimulatedStates(states),
  };
}
