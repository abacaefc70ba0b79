export const FAKE_INSTRUMENT_ID = 'aumu:orgn:Demo';
export const FAKE_EFFECT_ID = 'aufx:chop:Demo';

export type FakeViewControl = [label: string, min: number, max: number, value: number];
export type FakeViewContent = [name: string, isInverted: boolean, controls: FakeViewControl[]];

/** The methods that dev/node-host/cpp/HybridFakePluginHost.hpp adds to the plug-in host. */
export interface FakePluginControls {
  setPluginsRemoved(isRemoved: boolean): void;
  /** Plug-ins that are started from now on fail. */
  setStartFailing(isFailing: boolean): void;
  setRenderFailing(isFailing: boolean): void;
  /** Plug-ins that are started from now on have one input and one output channel. */
  setMono(isMono: boolean): void;
  /** Ends the plug-ins that run now. */
  crashPlugins(): void;

  /** Undefined while no view is open. */
  readView(): FakeViewContent | undefined;
  setViewParameter(parameterIndex: number, value: number): void;
  /** Changes a setting that is part of the state but is not a parameter. */
  setViewInverted(isInverted: boolean): void;
  closeView(): void;
}
