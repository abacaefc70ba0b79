import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  COMMAND_DEFINITIONS,
  describeCommand,
  findCommandProblem,
  LIMITS,
  type CommandCode,
  type FxCmd,
  type Instrument,
} from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon } from '@polyrow/ui';

import { enterCommand } from '../../commands/field-commands';
import { selectCommandContext, selectCursor, selectCursorCommand } from '../../selectors';
import { sheetOpened } from '../../tracker-slice';
import { CommandActions } from './CommandActions';
import { CommandSlider } from './CommandSlider';
import { KeypadButton } from './KeypadButton';
import { MeaningLine } from './MeaningLine';

function listSuggestedCodes(instrument: Instrument | null): CommandCode[] {
  if (instrument?.type !== 'sampler') return ['RTRG', 'CHNC', 'GLID', 'NTBL'];
  const { slices, keyMode } = instrument.state;
  if (slices.length > 0) return ['RTRG', 'CHNC', 'SLIC', 'REV'];
  return keyMode === 'kit' ? ['RTRG', 'CHNC', 'PTCH', 'REV'] : ['RTRG', 'CHNC', 'GLID', 'SSTA'];
}

function CommandChoices() {
  const dispatch = useAppDispatch();
  const currentCode = useAppSelector((state) => selectCursorCommand(state)?.code);
  const suggestedCodes = listSuggestedCodes(useAppSelector(selectCommandContext).instrument);
  const codes =
    currentCode && !suggestedCodes.includes(currentCode)
      ? [...suggestedCodes.slice(0, -1), currentCode]
      : suggestedCodes;
  return (
    <View style={styles.choices}>
      {codes.map((code) => {
        const isCurrent = code === currentCode;
        const { name } = COMMAND_DEFINITIONS[code];
        return (
          <KeypadButton
            key={code}
            aria-label={name}
            aria-selected={isCurrent}
            onPress={() => dispatch(enterCommand(code))}
            style={styles.choice}
            faceStyle={[styles.choiceFace, isCurrent && styles.currentFace]}
          >
            <AppText variant="label" tone={isCurrent ? 'onPrimary' : 'default'} isDense>
              {name}
            </AppText>
            <AppText
              variant="rowNumber"
              color={isCurrent ? colors.onPrimary : colors.fieldCommand}
              isDense
            >
              {code}
            </AppText>
          </KeypadButton>
        );
      })}
      <KeypadButton
        aria-label="All commands"
        onPress={() => dispatch(sheetOpened('commands'))}
        faceStyle={styles.choiceFace}
      >
        <Icon name="apps" size={14} />
        <AppText variant="small" tone="muted" isDense>
          All
        </AppText>
      </KeypadButton>
    </View>
  );
}

/** A note table's name needs the room, and its number is in the slot above. */
function formatCommandDetail({ code, value }: FxCmd): string {
  return code === 'NTBL' ? '' : `${value} of ${LIMITS.maxCommandValue}`;
}

export function CommandEditor() {
  const command = useAppSelector(selectCursorCommand);
  const { commandIndex } = useAppSelector(selectCursor);
  const context = useAppSelector(selectCommandContext);
  const problem = command && findCommandProblem(command.code, context);
  return (
    <View style={styles.editor}>
      <CommandChoices />
      {command ? (
        <>
          <MeaningLine
            meaning={describeCommand(command, context)}
            detail={problem ?? formatCommandDetail(command)}
            isWarning={Boolean(problem)}
          >
            <CommandActions code={command.code} commandIndex={commandIndex} />
          </MeaningLine>
          <CommandSlider command={command} commandIndex={commandIndex} hasButtons />
        </>
      ) : (
        <View style={styles.prompt}>
          <AppText variant="detail" tone="muted" isDense>
            Choose a command to change how this step plays.
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  choices: { flexDirection: 'row', gap: spacing.xs },
  choice: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: 66 },
  choiceFace: { height: sizes.controlLarge, gap: 1 },
  currentFace: { backgroundColor: colors.fieldCommand, borderColor: colors.fieldCommand },
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
