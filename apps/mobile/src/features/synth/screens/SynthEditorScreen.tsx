import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SYNTH_ENGINES } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { ScreenLayout, TileButton, useLayoutClass } from '@polyrow/ui';

import { AuditionKeyboard } from '../components/AuditionKeyboard';
import { EnginePages } from '../components/EnginePages';
import { SynthHeader } from '../components/SynthHeader';
import { SynthScope } from '../components/SynthScope';
import { ENGINE_EDITORS } from '../engines';
import { selectCurrentSynth, selectCurrentTrackColor } from '../selectors';
import { switchSynthEngine } from '../synth-commands';

/** Edits the synth of the selected track. */
export default function SynthEditorScreen() {
  const dispatch = useAppDispatch();
  const synth = useAppSelector(selectCurrentSynth);
  const color = useAppSelector(selectCurrentTrackColor);
  const [isKeyboardShown, setIsKeyboardShown] = useState(useLayoutClass() === 'wide');
  const editor = synth && ENGINE_EDITORS[synth.state.engine];
  if (!synth || !editor) return null;

  return (
    <ScreenLayout isNested header={<SynthHeader synth={synth} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.engines}>
          {SYNTH_ENGINES.filter((engine) => ENGINE_EDITORS[engine]).map((engine) => (
            <TileButton
              key={engine}
              label={ENGINE_EDITORS[engine]!.label}
              glyph={ENGINE_EDITORS[engine]!.glyph}
              color={color}
              isSelected={engine === synth.state.engine}
              onPress={() => dispatch(switchSynthEngine(engine))}
              style={styles.engine}
            />
          ))}
        </View>
        <SynthScope
          title={editor.describeSource(synth.state)}
          isKeyboardShown={isKeyboardShown}
          onToggleKeyboard={() => setIsKeyboardShown(!isKeyboardShown)}
        />
        <EnginePages pages={editor.pages} />
      </ScrollView>
      {isKeyboardShown && <AuditionKeyboard />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  engines: { flexDirection: 'row', gap: spacing.xs },
  engine: { flex: 1 },
});
