import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import type { WorkspaceRoutes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { BluetoothPairingResult } from '@polyrow/contracts';
import { formatCount } from '@polyrow/project';
import { LabelButton, NoticeBanner, PageHeader, ScreenLayout, SectionLabel } from '@polyrow/ui';

import { CcLaneSection } from '../components/CcLaneSection';
import { InputSection } from '../components/InputSection';
import { MidiColumns } from '../components/MidiColumns';
import { OutputSection } from '../components/OutputSection';
import { TrackChannelStrip } from '../components/TrackChannelStrip';
import { TrackOutputFields } from '../components/TrackOutputFields';
import { pairBluetoothDevice } from '../midi-commands';
import { selectActiveInputCount } from '../selectors';

type PairingState = BluetoothPairingResult | 'pending' | null;

export default function MidiSettingsScreen({
  navigation,
}: NativeStackScreenProps<WorkspaceRoutes, 'MidiSettings'>) {
  const dispatch = useAppDispatch();
  const activeInputCount = useAppSelector(selectActiveInputCount);
  const [pairingState, setPairingState] = useState<PairingState>(null);

  async function startPairing() {
    setPairingState('pending');
    setPairingState(await dispatch(pairBluetoothDevice()));
  }

  return (
    <ScreenLayout
      isNested
      isScrollable
      header={
        <PageHeader
          title="MIDI"
          subtitle={
            activeInputCount === 0
              ? 'No input active'
              : `${formatCount(activeInputCount, 'input')} active`
          }
          icon="git-network-outline"
          actions={
            <LabelButton
              label="Pair"
              accessibilityLabel="Pair a Bluetooth device"
              icon="bluetooth"
              variant="tonal"
              isBusy={pairingState === 'pending'}
              onPress={() => void startPairing()}
            />
          }
          onClose={navigation.goBack}
        />
      }
    >
      <PairingBanner state={pairingState} onDismiss={() => setPairingState(null)} />
      <MidiColumns leading={<InputSection />} trailing={<OutputSection />}>
        <SectionLabel title="Output channel by track" />
        <TrackChannelStrip />
        <TrackOutputFields />
        <CcLaneSection />
      </MidiColumns>
    </ScreenLayout>
  );
}

interface PairingBannerProps {
  state: PairingState;
  onDismiss: () => void;
}

function PairingBanner({ state, onDismiss }: PairingBannerProps) {
  const { openSystemSettings } = useServices();
  const bannerProps = { tone: 'warning', icon: 'bluetooth', onDismiss } as const;
  if (state === 'permissionDenied') {
    return (
      <NoticeBanner
        {...bannerProps}
        title="Polyrow may not use Bluetooth"
        detail="Allow it in Settings, then tap Pair again."
        action={{ label: 'Settings', onPress: () => void openSystemSettings() }}
      />
    );
  }
  if (state !== 'unavailable') return null;
  return (
    <NoticeBanner
      {...bannerProps}
      title="Bluetooth is not available"
      detail="Turn it on and tap Pair again. On a Mac, pair in Audio MIDI Setup."
    />
  );
}
