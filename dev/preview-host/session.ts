import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';

import { createFakeMidiPorts } from '../fakes/fake-midi-ports';
import { HARDWARE_ENDPOINTS } from '../fakes/midi-endpoints';
import { decodeMessage, encodeMessage } from '../rpc/codec';
import type { HostFunctions, PageFunctions } from '../rpc/protocol';
import { createNodeServices } from '../node-services';
import { startAudioStream } from './audio-stream';
import { createCallDispatcher } from './call-dispatcher';
import { createFakePluginViewService } from './fake-plugin-view-service';

/** Serves one page with its own engine until the socket closes. */
export function startSession(socket: WebSocket, rootDirectory: string): void {
  const { pluginControls, ...nodeServices } = createNodeServices(rootDirectory);
  const services = {
    ...nodeServices,
    ...createFakeMidiPorts(nodeServices.audioEngine),
    fakePluginView: createFakePluginViewService(pluginControls),
  };
  const { cancelAllCalls, ...dispatcher } = createCallDispatcher(services, (callId, value) =>
    page.invokeCallback(callId, value),
  );

  const hostFunctions: HostFunctions = {
    ...dispatcher,
    setSimulatedStates(states) {
      services.fileStorage.setDiskFull(states.isDiskFull);
      pluginControls.setPluginsRemoved(states.isPluginRemoved);
      if (states.isPluginCrashed) pluginControls.crashPlugins();
      for (const { id } of HARDWARE_ENDPOINTS)
        services.midiDevices.setPluggedIn(id, !states.isMidiUnplugged);
    },
  };
  const page = createBirpc<PageFunctions, HostFunctions>(hostFunctions, {
    post: (message) => socket.send(message),
    on: (listener) => socket.on('message', listener),
    serialize: encodeMessage,
    deserialize: decodeMessage,
    eventNames: ['invokeCallback', 'playFrames'],
  });
  const stopAudioStream = startAudioStream(services.audioEngine, page.playFrames);

  socket.on('error', (error) => console.error(`Preview connection failed: ${error.message}`));
  socket.on('close', () => {
    stopAudioStream();
    cancelAllCalls();
    services.audioEngine.dispose();
  });
}
