import { StyleSheet } from 'react-native';

import {
  COMMAND_CODES,
  COMMAND_DEFINITIONS,
  COMMAND_GROUPS,
  findCommandProblem,
  type CommandCode,
  type CommandContext,
} from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { AppText, ListItem, ModalSheet } from '@polyrow/ui';

import { REFERENCE_SHEET_WIDTH, SectionColumns } from './SectionColumns';

interface CommandReferenceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Makes the list a picker. */
  onSelect?: (code: CommandCode) => void;
  /** Marks the commands that would do nothing there. */
  context?: CommandContext;
}

export function CommandReferenceSheet({ onSelect, context, ...sheet }: CommandReferenceSheetProps) {
  function renderCommand(code: CommandCode) {
    const { name, summary } = COMMAND_DEFINITIONS[code];
    const problem = context ? findCommandProblem(code, context) : null;
    const selectCommand = () => {
      sheet.onClose();
      onSelect?.(code);
    };
    return (
      <ListItem
        key={code}
        title={name}
        titleTone={problem ? 'subtle' : 'default'}
        subtitle={problem ?? summary}
        subtitleTone={problem ? 'subtle' : 'muted'}
        leading={
          <AppText
            variant="fieldStrong"
            color={problem ? colors.foregroundSubtle : colors.fieldCommand}
            isDense
            style={styles.code}
          >
            {code}
          </AppText>
        }
        onPress={onSelect && selectCommand}
      />
    );
  }

  return (
    <ModalSheet {...sheet} maxWidth={REFERENCE_SHEET_WIDTH} title="Commands">
      <SectionColumns
        sections={COMMAND_GROUPS.map((group) => ({
          title: group,
          rows: COMMAND_CODES.filter((code) => COMMAND_DEFINITIONS[code].group === group).map(
            renderCommand,
          ),
        }))}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ code: { width: 38 } });
