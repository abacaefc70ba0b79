import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { COMMAND_DEFINITIONS, LIMITS } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, IconButton } from '@polyrow/ui';

import { moveToFreeCommandSlot } from '../../commands/field-commands';
import { selectCursor, selectCursorStep, selectValueFormat } from '../../selectors';
import { cursorMoved } from '../../tracker-slice';
import { formatFieldValue } from '../../value-format';
import { KeypadButton } from './KeypadButton';

const SLOT_WIDTH = 68;

/** The commands of the step at the cursor, and the free slot while the cursor is on it. */
export function CommandSlots() {
  const dispatch = useAppDispatch();
  const commands = useAppSelector(selectCursorStep)?.cmds ?? [];
  const { commandIndex } = useAppSelector(selectCursor);
  const valueFormat = useAppSelector(selectValueFormat);
  const isAnimated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, commandIndex - 1) * (SLOT_WIDTH + spacing.xs),
      animated: isAnimated,
    });
  }, [commandIndex, isAnimated]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.viewport}
        contentContainerStyle={styles.slots}
      >
        {Array.from({ length: Math.max(commands.length, commandIndex + 1) }, (_, index) => {
          const command = commands[index];
          const name = command ? COMMAND_DEFINITIONS[command.code].name : 'empty';
          return (
            <KeypadButton
              key={index}
              aria-label={`Command ${index + 1}: ${name}`}
              aria-selected={index === commandIndex}
              onPress={() => dispatch(cursorMoved({ commandIndex: index }))}
              faceStyle={[styles.slot, index === commandIndex && styles.currentSlot]}
            >
              <AppText
                variant="field"
                color={command ? colors.fieldCommand : colors.foregroundSubtle}
                isDense
              >
                {command?.code ?? '····'}
              </AppText>
              {command && (
                <AppText variant="field" isDense>
                  {formatFieldValue(command.value, valueFormat)}
                </AppText>
              )}
            </KeypadButton>
          );
        })}
      </ScrollView>
      <IconButton
        icon="add"
        label="Add command"
        variant="key"
        color={colors.primaryText}
        isAtLimit={commands.length >= LIMITS.commandCount}
        onPress={() => dispatch(moveToFreeCommandSlot())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 1, width: 2 * SLOT_WIDTH + spacing.xs },
  slots: { gap: spacing.xs },
  slot: { minWidth: SLOT_WIDTH, flexDirection: 'row', gap: spacing.xs },
  currentSlot: { borderColor: colors.cursor },
});
