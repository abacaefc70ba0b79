import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { App } from '@/App';
import { colors, spacing } from '@polyrow/theme';

import type { FakeMidiDevices } from '../fakes/fake-midi-ports';
import type { SimulatedStates } from '../rpc/protocol';
import { createPreviewServices, type PreviewServices } from './create-preview-services';
import { DevPanel } from './DevPanel';
import { FakeMidiKeyboard } from './FakeMidiKeyboard';
import { FakePluginView } from './FakePluginView';
import { connectToHost, type HostConnection } from './host-connection';
import { createStreamPlayer } from './stream-player';

type ConnectionState =
  | { status: 'connecting' }
  | { status: 'connected'; host: HostConnection; services: PreviewServices }
  | { status: 'closed' };

function applyStates(host: HostConnection, services: PreviewServices, states: SimulatedStates) {
  host.setSimulatedStates(states);
  services.microphone.setPermission(states.isMicrophoneDenied ? 'denied' : 'granted');
  services.networkStatus.setConnected(!states.isOffline);
}

export function PreviewRoot() {
  const [state, setState] = useState<ConnectionState>({ status: 'connecting' });

  useEffect(() => {
    void connectToHost({
      onFrames: createStreamPlayer(),
      onClose: () => setState({ status: 'closed' }),
    }).then((host) =>
      setState({ status: 'connected', host, services: createPreviewServices(host) }),
    );
  }, []);

  return (
    <View style={styles.page}>
      {state.status === 'connected' && (
        <>
          <App services={state.services} />
          <FakePluginView host={state.host} />
          <DevPanel onChange={(states) => applyStates(state.host, state.services, states)}>
            <FakeMidiKeyboard devices={state.host.getService<FakeMidiDevices>('midiDevices')} />
          </DevPanel>
        </>
      )}
      {state.status === 'closed' && (
        <Text style={styles.message}>
          The preview host has stopped. Run npm run dev, then reload this page.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  message: { margin: 'auto', padding: spacing.xl, textAlign: 'center', color: colors.foreground },
});
