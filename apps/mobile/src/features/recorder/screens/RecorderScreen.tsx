import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { deleteSound } from '@/features/crate/crate-commands';
import { selectCrateSounds } from '@/features/crate/selectors';
import { loadSoundsIntoTrack } from '@/features/crate/track-commands';
import { selectProject, selectTracks } from '@/features/project/selectors';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { ConfirmationSheet, NoticeBanner, PageHeader } from '@polyrow/ui';

import { ArmedEffects } from '../components/ArmedEffects';
import { LiveDisplay } from '../components/LiveDisplay';
import { RecorderButtons } from '../components/RecorderButtons';
import { RecorderLayout } from '../components/RecorderLayout';
import { SourcePicker } from '../components/SourcePicker';
import { TakeDisplay } from '../components/TakeDisplay';
import type { RecorderSettings } from '../create-recorder';
import { useMicrophonePermission } from '../hooks/useMicrophonePermission';
import { useRecorder } from '../hooks/useRecorder';
import { isInputSource } from '../recording-source';
import { selectNextTakeName } from '../take-commands';

const DEFAULT_SETTINGS: RecorderSettings = { source: { kind: 'microphone' }, isBarAligned: true };

type RecorderScreenProps = NativeStackScreenProps<WorkspaceRoutes, 'Recorder'>;

export default function RecorderScreen({ navigation, route }: RecorderScreenProps) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { openSystemSettings } = useServices();
  const { isDenied, requestPermission } = useMicrophonePermission();
  const { recorder, ...live } = useRecorder();
  const [chosenSettings, setChosenSettings] = useState(DEFAULT_SETTINGS);
  const [takeId, setTakeId] = useState<string | null>(null);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  const settings: RecorderSettings =
    isDenied && isInputSource(chosenSettings.source)
      ? { ...chosenSettings, source: { kind: 'master' } }
      : chosenSettings;
  const isInput = isInputSource(settings.source);
  const projectId = useAppSelector((state) => selectProject(state).id);
  const track = useAppSelector((state) =>
    selectTracks(state).find(({ id }) => id === route.params?.trackId),
  );
  const take = useAppSelector((state) => selectCrateSounds(state).find(({ id }) => id === takeId));
  const nextTakeName = useAppSelector((state) => selectNextTakeName(state, settings.source));
  const { phase } = live;
  const isRunning = phase === 'waiting' || phase === 'recording';

  async function prepareTake(): Promise<boolean> {
    setTakeId(null);
    return (!isInput || (await requestPermission())) && navigation.isFocused();
  }

  async function toggleArm() {
    if (phase === 'armed') recorder.releaseSource();
    else if (await prepareTake()) await recorder.armSource(settings);
  }

  async function recordTake() {
    const sound = (await prepareTake()) ? await recorder.recordTake(settings) : null;
    if (sound === null) return;
    setTakeId(sound.id);
    if (track === undefined || store.getState().project.current?.id !== projectId) return;
    const isLoaded = await dispatch(loadSoundsIntoTrack(track.id, [sound]));
    if (isLoaded && navigation.isFocused()) navigation.goBack();
  }

  function changeSettings(nextSettings: RecorderSettings) {
    recorder.releaseSource();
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
            isLocked={isRunning || phase === 'stopping'}
            onChange={changeSettings}
          />
        }
        display={
          take ? (
            <TakeDisplay sound={take} />
          ) : (
            <LiveDisplay {...live} isBarAligned={settings.isBarAligned && !isInput} />
          )
        }
        buttons={
          <RecorderButtons
            phase={phase}
            canDiscard={isRunning || take !== undefined}
            onToggleArm={() => void toggleArm()}
            onRecord={() => void recordTake()}
            onStop={() => recorder.stopRecording()}
            onDiscard={() => setIsDiscardSheetOpen(true)}
          />
        }
      />
      {phase !== 'idle' && <ArmedEffects isInput={isInput} />}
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
