import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { ScreenLayout, useLayoutClass } from '@polyrow/ui';

import { selectAuditionNote } from '../audition';
import { AuditionKeyboard } from '../components/AuditionKeyboard';
import { EnginePages } from '../components/EnginePages';
import { EnginePicker } from '../components/EnginePicker';
import { SynthHeader } from '../components/SynthHeader';
import { SynthScope } from '../components/SynthScope';
import { ENGINE_EDITORS } from '../engines';
import { selectCurrentSynth } from '../selectors';

const SCOPE_HEIGHTS = { compact: 78, short: 88, wide: 110 };

/** Edits the synth of the selected track. */
export default function SynthEditorScreen() {
  const synth = useAppSelector(selectCurrentSynth);
  const presetNote = useAppSelector(selectAuditionNote);
  const layoutClass = useLayoutClass();
  const [isKeyboardShown, setIsKeyboardShown] = useState(layoutClass === 'wide');
  const [lastPlayedNote, setLastPlayedNote] = useState<number | null>(null);
  if (!synth) return null;

  const editor = ENGINE_EDITORS[synth.state.engine];
  const isSideBySide = layoutClass === 'short';
  const overview = (
    <>
      <EnginePicker selectedEngine={synth.state.engine} hasTwoRows={isSideBySide} />
      <SynthScope
        key={synth.id}
        title={editor.describeSource(synth.state)}
        note={lastPlayedNote ?? presetNote}
        height={SCOPE_HEIGHTS[layoutClass]}
        isKeyboardShown={isKeyboardShown}
        onToggleKeyboard={() => setIsKeyboardShown(!isKeyboardShown)}
      />
    </>
  );

  return (
    <ScreenLayout isNested header={<SynthHeader synth={synth} />}>
      <View style={styles.columns}>
        {isSideBySide && (
          <ScrollView
            style={styles.sideColumn}
            contentContainerStyle={[styles.content, styles.sideContent]}
          >
            {overview}
          </ScrollView>
        )}
        <ScrollView style={styles.mainColumn} contentContainerStyle={styles.content}>
          {!isSideBySide && overview}
          <EnginePages pages={editor.pages} />
        </ScrollView>
      </View>
      {isKeyboardShown && <AuditionKeyboard onNotePlayed={setLastPlayedNote} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { flexGrow: 0, flexShrink: 0, width: '38%' },
  mainColumn: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sideContent: { paddingRight: 0 },
});
