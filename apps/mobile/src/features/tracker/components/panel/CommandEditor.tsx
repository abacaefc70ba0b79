import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  COMMAND_CODES,
  COMMAND_DEFINITIONS,
  describeCommand,
  findCommandProblem,
  LIMITS,
  type CommandCode,
  type CommandContext,
  type FxCmd,
  type Instrument,
} from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, useMeasuredSize } from '@polyrow/ui';

import { enterCommand } from '../../commands/field-commands';
import { selectCommandContext, selectCursor, selectCursorCommand } from '../../selectors';
import { sheetOpened } from '../../tracker-slice';
import { CommandActions } from './CommandActions';
import { CommandSlider } from './CommandSlider';
import { KeypadButton } from './KeypadButton';
import { MeaningLine } from './MeaningLine';

const GRID_COLUMN_COUNT = 4;
const MIN_THREE_ROW_HEIGHT = 228;

function listSuggestedCodes(instrument: Instrument | null): CommandCode[] {
  if (instrument?.type !== 'sampler') return ['RTRG', 'CHNC', 'GLID', 'NTBL'];
  const { slices, keyMode } = instrument.state;
  if (slices.length > 0) return ['RTRG', 'CHNC', 'SLIC', 'REV'];
  return keyMode === 'kit' ? ['RTRG', 'CHNC', 'PTCH', 'REV'] : ['RTRG', 'CHNC', 'GLID', 'SSTA'];
}

/** The suggestions first, and then the other commands that the instrument can use. */
function listUsableCodes(context: CommandContext, rowCount: number): CommandCode[] {
  const usableCodes = COMMAND_CODES.filter((code) => findCommandProblem(code, context) === null);
  const codes = new Set([...listSuggestedCodes(context.instrument), ...usableCodes]);
  // The last key opens the whole list.
  return [...codes].slice(0, rowCount * GRID_COLUMN_COUNT - 1);
}

interface CommandEditorProps {
  isTall: boolean;
}

function CommandChoices({ rowCount }: { rowCount: number }) {
  const isTall = rowCount > 1;
  const dispatch = useAppDispatch();
  const currentCode = useAppSelector((state) => selectCursorCommand(state)?.code);
  const context = useAppSelector(selectCommandContext);
  const suggestedCodes = isTall
    ? listUsableCodes(context, rowCount)
    : listSuggestedCodes(context.instrument);
  const faceStyle = [styles.choiceFace, isTall && styles.gridFace];
  const codes =
    currentCode && !suggestedCodes.includes(currentCode)
      ? [...suggestedCodes.slice(0, -1), currentCode]
      : suggestedCodes;
  return (
    <View style={[styles.choices, isTall && styles.grid]}>
      {codes.map((code) => {
        const isCurrent = code === currentCode;
        const { name } = COMMAND_DEFINITIONS[code];
        return (
          <KeypadButton
            key={code}
            aria-label={name}
            aria-selected={isCurrent}
            onPress={() => dispatch(enterCommand(code))}
            style={isTall ? styles.gridChoice : styles.choice}
            faceStyle={[faceStyle, isCurrent && styles.currentFace]}
          >
            <AppText
              variant={isTall ? 'smallStrong' : 'label'}
              tone={isCurrent ? 'onPrimary' : 'default'}
              isDense
            >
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
        style={isTall && styles.gridChoice}
        faceStyle={faceStyle}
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

export function CommandEditor({ isTall }: CommandEditorProps) {
  const command = useAppSelector(selectCursorCommand);
  const { commandIndex } = useAppSelector(selectCursor);
  const context = useAppSelector(selectCommandContext);
  const [{ height }, onLayout] = useMeasuredSize();
  const tallRowCount = height > 0 && height < MIN_THREE_ROW_HEIGHT ? 2 : 3;
  const problem = command && findCommandProblem(command.code, context);
  return (
    <View onLayout={onLayout} style={styles.editor}>
      <CommandChoices rowCount={isTall ? tallRowCount : 1} />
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
            {' '}
            Choose a command for this step.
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
  grid: { flexWrap: 'wrap' },
  gridChoice: { flexGrow: 1, width: '23%', maxWidth: '24.2%' },
  gridFace: { height: sizes.touchTarget },
  currentFace: { backgroundColor: colors.fieldCommand, borderColor: colors.fieldCommand },
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
