import { useState } from 'react';

import MidiTrackScreen from '@/features/midi/screens/MidiTrackScreen';
import PluginInstrumentScreen from '@/features/plugins/screens/PluginInstrumentScreen';
import SamplerEditorScreen from '@/features/sampler/screens/SamplerEditorScreen';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { useNoteKeys } from '@/features/shortcuts/hooks/useNoteKeys';
import SynthEditorScreen from '@/features/synth/screens/SynthEditorScreen';
import { InstrumentHeader } from '@/features/tracks/components/InstrumentHeader';
import { TrackInstrumentSheet } from '@/features/tracks/components/TrackInstrumentSheet';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector } from '@/store/hooks';
import { DeferredRemount, EmptyView, ScreenLayout } from '@polyrow/ui';

/** Shows the editor of the selected track's instrument. */
export default function SoundScreen() {
  useNoteKeys({ isEnabled: useIsScreenVisible() });
  // All synths share one editor, which keeps its page and its keyboard.
  const editorKey = useAppSelector((state) => {
    const instrument = selectCurrentInstrument(state);
    return instrument?.type === 'synth' ? 'synth' : instrument?.id;
  });
  return (
    <DeferredRemount contentKey={editorKey}>
      <InstrumentEditor />
    </DeferredRemount>
  );
}

function InstrumentEditor() {
  const instrumentType = useAppSelector((state) => selectCurrentInstrument(state)?.type);
  const isMidiTrack = useAppSelector((state) => selectCurrentTrack(state).kind === 'midi');
  if (isMidiTrack) return <MidiTrackScreen />;
  if (instrumentType === 'sampler') return <SamplerEditorScreen />;
  if (instrumentType === 'synth') return <SynthEditorScreen />;
  if (instrumentType === 'plugin') return <PluginInstrumentScreen />;
  return <NoInstrumentView />;
}

function NoInstrumentView() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScreenLayout isNested header={<InstrumentHeader subtitle="No instrument" />}>
      <EmptyView
        icon="pulse-outline"
        title="This track has no instrument"
        detail="Give it a synth or a sampler to hear its notes."
        action={{ label: 'Choose an instrument', onPress: () => setIsSheetOpen(true) }}
      />
      <TrackInstrumentSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScreenLayout>
  );
}
