import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { deleteSound } from '@/features/crate/crate-commands';
import { selectCrateSounds } from '@/features/crate/selectors';
import { selectTracks } from '@/features/project/selectors';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ConfirmationSheet, NoticeBanner, PageHeader } from '@polyrow/ui';

import { LiveDisplay } from '../components/LiveDisplay';
import { RecorderButtons } from '../components/RecorderButtons';
import { RecorderLayout } from '../components/RecorderLayout';
import { SourcePicker } from '../components/SourcePicker';
import { TakeDisplay } from '../components/TakeDisplay';
import { isTakeRunning, type RecorderSettings } from '../create-recorder';
import { useMicrophonePermission } from '../hooks/useMicrophonePermission';
import { useRecorder } from '../provider';
import { isInputSource } from '../recording-source';
import { selectNextTakeName } from '../take-commands';

const DEFAULT_SETTINGS: RecorderSettings = { source: { kind: 'microphone' }, isBarAligned: true };

type RecorderScreenProps = NativeStackScreenProps<WorkspaceRoutes, 'Recorder'>;

export default function RecorderScreen({ navigation, route }: RecorderScreenProps) {
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const { isDenied, requestPermission } = useMicrophonePermission();
  const isVisible = useIsScreenVisible();
  const { recorder, phase, settings: armedSettings, setIsScreenVisible } = useRecorder();
  const [chosenSettings, setChosenSettings] = useState(armedSettings ?? DEFAULT_SETTINGS);
  const [takeId, setTakeId] = useState<string | null>(null);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    setIsScreenVisible(true);
    const unsubscribe = recorder.subscribeToTakes(({ sound, isLoadedIntoTrack }) =>
      isLoadedIntoTrack ? navigation.goBack() : setTakeId(sound.id),
    );
    return () => {
      unsubscribe();
      setIsScreenVisible(false);
      recorder.cancelArming();
    };
  }, [isVisible, navigation, recorder, setIsScreenVisible]);

  const isSourceDenied = isDenied && isInputSource(chosenSettings.source);
  const settings: RecorderSettings = armedSettings ?? {
    source: isSourceDenied ? { kind: 'master' } : chosenSettings.source,
    isBarAligned: chosenSettings.isBarAligned,
    targetTrackId: route.params?.trackId,
  };
  const isInput = isInputSource(settings.source);
  const track = useAppSelector((state) =>
    selectTracks(state).find(({ id }) => id === settings.targetTrackId),
  );
  const take = useAppSelector((state) => selectCrateSounds(state).find(({ id }) => id === takeId));
  const nextTakeName = useAppSelector((state) => selectNextTakeName(state, settings.source));

  async function prepareTake(): Promise<boolean> {
    setTakeId(null);
    return (!isInput || (await requestPermission())) && navigation.isFocused();
  }

  async function toggleArm() {
    if (phase === 'armed') recorder.cancelArming();
    else if (await prepareTake()) await recorder.armSource(settings);
  }

  async function recordTake() {
    if (await prepareTake()) await recorder.recordTake(settings);
  }

  function changeSettings(nextSettings: RecorderSettings) {
    recorder.cancelArming();
    setChosenSettings(nextSettings);
  }

  function discardTake() {
    if (take) void dispatch(deleteSound(take));
    else recorder.stopRecording('discarded');
  }

  return (
    <>
      <RecorderLayout
        header={
          <PageHeader
            icon="recording-outline"
            title="Recorder"
            subtitle={`${track ? `For ${track.name}` : 'New sample'} · ${nextTakeName}`}
            onClose={() => navigation.goBack()}
          />
        }
        banner={
          isDenied && (
            <NoticeBanner
              tone="warning"
              icon="mic-off-outline"
              title="Microphone access is off"
              detail="You can still record a track, a return or the master."
              action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
            />
          )
        }
        sourcePicker={
          <SourcePicker
            settings={settings}
            isInputDenied={isDenied}
            isLocked={isTakeRunning(phase)}
            onChange={changeSettings}
          />
        }
        display={
          take ? (
            <TakeDisplay sound={take} />
          ) : (
            <LiveDisplay isBarAligned={settings.isBarAligned && !isInput} />
          )
        }
        buttons={
          <RecorderButtons
            phase={phase}
            canDiscard={phase === 'waiting' || phase === 'recording' || take !== undefined}
            onToggleArm={() => void toggleArm()}
            onRecord={() => void recordTake()}
            onStop={() => recorder.stopRecording()}
            onDiscard={() => setIsDiscardSheetOpen(true)}
          />
        }
      />
      <ConfirmationSheet
        isOpen={isDiscardSheetOpen}
        onClose={() => setIsDiscardSheetOpen(false)}
        title="Discard this take?"
        message="The recording is deleted. This cannot be undone."
        confirmLabel="Discard take"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={discardTake}
      />
    </>
  );
}
