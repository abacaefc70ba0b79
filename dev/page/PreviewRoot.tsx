import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { App } from '@/App';
import type { Services } from '@polyrow/contracts';
import { colors, spacing } from '@polyrow/theme';

import { createPreviewServices } from './create-preview-services';
import { DevPanel } from './DevPanel';
import { connectToHost, type HostConnection } from './host-connection';
import { createStreamPlayer } from './stream-player';

type ConnectionState =
  | { status: 'connecting' }
  | { status: 'connected'; host: HostConnection; services: Services }
  | { status: 'closed' };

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
          <DevPanel onChange={state.host.setSimulatedStates} />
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
