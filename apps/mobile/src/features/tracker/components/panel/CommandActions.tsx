import { useAppDispatch } from '@/store/hooks';
import { COMMAND_DEFINITIONS, type CommandCode } from '@polyrow/project';
import { colors, sizes } from '@polyrow/theme';
import { IconButton } from '@polyrow/ui';

import { removeCommand } from '../../commands/field-commands';
import { sheetOpened } from '../../tracker-slice';

interface CommandActionsProps {
  code: CommandCode;
  commandIndex: number;
}

export function CommandActions({ code, commandIndex }: CommandActionsProps) {
  const dispatch = useAppDispatch();
  return (
    <>
      {code === 'NTBL' && (
        <IconButton
          icon="create-outline"
          label="Edit note tables"
          iconSize={sizes.iconSmall}
          color={colors.primaryText}
          onPress={() => dispatch(sheetOpened('noteTables'))}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={`Remove ${COMMAND_DEFINITIONS[code].name}`}
        iconSize={sizes.iconSmall}
        color={colors.foregroundMuted}
        onPress={() => dispatch(removeCommand(commandIndex))}
      />
    </>
  );
}
