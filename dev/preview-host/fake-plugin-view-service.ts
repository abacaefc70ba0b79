import type { Unsubscribe } from '@polyrow/contracts';

import type { FakePluginControls, FakeViewContent } from '../fakes/fake-plugin-controls';

const VIEW_INTERVAL_MS = 60;

export interface FakePluginViewService extends Pick<
  FakePluginControls,
  'setViewParameter' | 'setViewInverted' | 'closeView'
> {
  /** Reports null when the view closes. */
  subscribeToView(listener: (content: FakeViewContent | null) => void): Unsubscribe;
}

/** Lets the page draw the view of a fake plug-in, which runs in the preview host. */
export function createFakePluginViewService(controls: FakePluginControls): FakePluginViewService {
  return {
    subscribeToView(listener) {
      let reportedJson = 'null';
      const timer = setInterval(() => {
        const content = controls.readView() ?? null;
        if (JSON.stringify(content) === reportedJson) return;
        reportedJson = JSON.stringify(content);
        listener(content);
      }, VIEW_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    setViewParameter: (parameterIndex, value) => controls.setViewParameter(parameterIndex, value),
    setViewInverted: (isInverted) => controls.setViewInverted(isInverted),
    closeView: () => controls.closeView(),
  };
}
