export const DEFAULT_PAGE_PORT = 8081;
export const PREVIEW_SAMPLE_RATE = 48000;

/** The page derives the host's port from its own, so one bundle works on any port. */
export function getHostPort(pagePort: number): number {
  return pagePort + 10000;
}

/** Device conditions that the dev panel simulates. */
export interface SimulatedStates {
  isDiskFull: boolean;
  isMidiUnplugged: boolean;
  isMicrophoneDenied: boolean;
  isOffline: boolean;
  isPluginRemoved: boolean;
  isPluginCrashed: boolean;
}

export const DEFAULT_SIMULATED_STATES: SimulatedStates = {
  isDiskFull: false,
  isMidiUnplugged: false,
  isMicrophoneDenied: false,
  isOffline: false,
  isPluginRemoved: false,
  isPluginCrashed: false,
};

export interface MethodCall {
  serviceName: string;
  methodName: string;
  arguments: unknown[];
}

/** What the page calls on the host. The page chooses each callId. */
export interface HostFunctions {
  callMethod(call: MethodCall): Promise<unknown>;
  /** Appends OperationOptions to the arguments. Progress arrives through invokeCallback. */
  runOperation(callId: number, call: MethodCall): Promise<unknown>;
  /** Appends a listener to the arguments. Events arrive through invokeCallback. */
  startSubscription(callId: number, call: MethodCall): void;
  /** Aborts an operation or ends a subscription. */
  cancelCall(callId: number): void;
  setSimulatedStates(states: SimulatedStates): void;
}

/** What the host calls on the page. */
export interface PageFunctions {
  invokeCallback(callId: number, value: unknown): void;
  /** Interleaved stereo at PREVIEW_SAMPLE_RATE. */
  playFrames(frames: Float32Array): void;
}
