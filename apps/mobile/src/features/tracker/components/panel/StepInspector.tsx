import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatNote, LIMITS } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, DeferredRender, LabelButton, useMeasuredSize } from '@polyrow/ui';

import { clearCursorStep, moveToFreeCommandSlot } from '../../commands/field-commands';
import { selectCursor, selectCursorStep } from '../../selectors';
import { sheetOpened } from '../../tracker-slice';
import { formatRow } from '../../value-format';
import { CommandCard } from './CommandCard';
import { FieldCards } from './FieldCards';
import { NoteFieldEditor } from './NoteFieldEditor';

/** Scrolls to the card of the cursor's command, or to the top when commandIndex is null. */
function useCommandReveal(commandIndex: number | null) {
  const scrollRef = useRef<ScrollView>(null);
  const [{ height }, onViewportLayout] = useMeasuredSize();
  const [cardBottoms, setCardBottoms] = useState<Record<number, number>>({});
  const bottom = commandIndex === null ? 0 : (cardBottoms[commandIndex] ?? 0);
  const y = Math.max(0, bottom - height);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [y, commandIndex]);

  function storeCardLayout(index: number, layout: LayoutRectangle) {
    const cardBottom = layout.y + layout.height;
    setCardBottoms((bottoms) =>
      bottoms[index] === cardBottom ? bottoms : { ...bottoms, [index]: cardBottom },
    );
  }

  return { scrollRef, onViewportLayout, storeCardLayout };
}

interface StepInspectorProps {
  style: StyleProp<ViewStyle>;
}

/** Everything about the step at the cursor, beside the tablet's docked panel. */
export function StepInspector({ style }: StepInspectorProps) {
  const dispatch = useAppDispatch();
  const { row, field, commandIndex } = useAppSelector(selectCursor);
  const step = useAppSelector(selectCursorStep);
  const commands = step?.cmds ?? [];
  const hasFieldEditor = field === 'instrument' || field === 'volume';
  const { scrollRef, onViewportLayout, storeCardLayout } = useCommandReveal(
    field === 'command' && commands.length > 0 ? Math.min(commandIndex, commands.length - 1) : null,
  );

  function addCommand() {
    if (dispatch(moveToFreeCommandSlot())) dispatch(sheetOpened('commands'));
  }

  return (
    <View style={[styles.inspector, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" isDense>
          Row {formatRow(row)}
        </AppText>
        <AppText variant="caption" tone="muted" isDense>
          {commands.length} of {LIMITS.commandCount} commands
        </AppText>
      </View>
      <ScrollView
        ref={scrollRef}
        onLayout={onViewportLayout}
        contentContainerStyle={styles.content}
      >
        <FieldCards />
        {field === 'note' && step !== undefined && step.notes.length > 1 && (
          <AppText variant="field" tone="muted" isDense style={styles.chord}>
            {step.notes.map(formatNote).join(' ')}
          </AppText>
        )}
        {hasFieldEditor && <NoteFieldEditor field={field} />}
        <DeferredRender>
          {commands.map((command, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent }) => storeCardLayout(index, nativeEvent.layout)}
            >
              <CommandCard command={command} commandIndex={index} />
            </View>
          ))}
          {commands.length === 0 && !hasFieldEditor && (
            <View style={styles.prompt}>
              <AppText
                variant="detail"
                tone="subtle"
                isDense
                numberOfLines={3}
                style={styles.promptText}
              >
                Commands change how a step plays: retrigger, chance, glide and more.
              </AppText>
            </View>
          )}
        </DeferredRender>
      </ScrollView>
      <View style={styles.footer}>
        <LabelButton
          label="Add command"
          icon="add"
          variant="tonal"
          isAtLimit={commands.length >= LIMITS.commandCount}
          onPress={addCommand}
          style={styles.button}
        />
        <LabelButton
          label="Clear step"
          icon="backspace-outline"
          variant="secondary"
          isDisabled={step === undefined}
          onPress={() => dispatch(clearCursorStep())}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inspector: { borderLeftWidth: 1, borderLeftColor: colors.outlineStrong },
  header: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
  chord: { paddingHorizontal: spacing.xs },
  prompt: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  promptText: { textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
