import { CommandReferenceSheet } from '@/features/shortcuts/components/CommandReferenceSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { enterCommand } from '../../commands/field-commands';
import { useTrackerSheet } from '../../hooks/useTrackerSheet';
import { selectCommandContext } from '../../selectors';
import { EditToolsSheet } from './EditToolsSheet';
import { EntryOptionsSheet } from './EntryOptionsSheet';
import { FillSheet } from './FillSheet';

export function TrackerSheets() {
  const dispatch = useAppDispatch();
  const commandContext = useAppSelector(selectCommandContext);
  const commandSheet = useTrackerSheet('commands');
  return (
    <>
      <EditToolsSheet />
      <FillSheet />
      <EntryOptionsSheet />
      <CommandReferenceSheet
        {...commandSheet}
        context={commandContext}
        onSelect={(code) => dispatch(enterCommand(code))}
      />
    </>
  );
}
