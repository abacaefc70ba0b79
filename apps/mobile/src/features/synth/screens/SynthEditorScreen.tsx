import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParameterScrollView } from '@/features/parameters/components/ParameterScrollView';
import { useAppSelector } from '@/store/hooks';
import { sizes, spacing } from '@polyrow/theme';
import { IncrementalMount, ScreenLayout } from '@polyrow/ui';

import { selectAuditionNote } from '../audition';
import { AuditionKeyboard } from '../components/AuditionKeyboard';
import { EnginePages } from '../components/EnginePages';
import { EnginePicker, EngineSelect } from '../components/EnginePicker';
import { SynthHeader } from '../components/SynthHeader';
import { SynthScope } from '../components/SynthScope';
import { ENGINE_EDITORS } from '../engines';
import { useSynthLayout } from '../hooks/useSynthLayout';
import { selectCurrentSynth } from '../selectors';

const SCOPE_HEIGHTS = {
  phone: 72,
  lowPhone: sizes.touchTarget,
  landscapePhone: sizes.touchTarget,
  panel: 83,
};

/** Edits the synth of the selected track. */
export default function SynthEditorScreen() {
  const synth = useAppSelector(selectCurrentSynth);
  const presetNote = useAppSelector(selectAuditionNote);
  const layout = useSynthLayout();
  const [isKeyboardShown, setIsKeyboardShown] = useState(layout === 'panel');
  const [lastPlayedNote, setLastPlayedNote] = useState<number | null>(null);
  if (!synth) return null;

  const editor = ENGINE_EDITORS[synth.state.engine];
  const isLow = layout === 'lowPhone' || layout === 'landscapePhone';
  const overview = (
    <View style={[styles.overview, styles[layout]]}>
      {isLow ? (
        <EngineSelect selectedEngine={synth.state.engine} />
      ) : (
        <EnginePicker selectedEngine={synth.state.engine} hasTwoRows={layout === 'panel'} />
      )}
      <SynthScope
        key={synth.id}
        title={isLow ? undefined : editor.describeSource(synth.state)}
        note={lastPlayedNote ?? presetNote}
        height={SCOPE_HEIGHTS[layout]}
        isKeyboardShown={isKeyboardShown}
        onToggleKeyboard={() => setIsKeyboardShown(!isKeyboardShown)}
      />
    </View>
  );
  const isOverviewInHeader = layout === 'landscapePhone';

  return (
    <ScreenLayout
      isNested
      header={<SynthHeader synth={synth}>{isOverviewInHeader && overview}</SynthHeader>}
    >
      <IncrementalMount batchSize={1}>
        <ParameterScrollView contentContainerStyle={styles.content}>
          {!isOverviewInHeader && overview}
          <EnginePages editor={editor} />
        </ParameterScrollView>
        {isKeyboardShown && <AuditionKeyboard onNotePlayed={setLastPlayedNote} />}
      </IncrementalMount>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  overview: { gap: spacing.sm },
  phone: {},
  lowPhone: { flexDirection: 'row' },
  landscapePhone: { flex: 1.8, flexDirection: 'row' },
  panel: { flexDirection: 'row', gap: spacing.md },
});
