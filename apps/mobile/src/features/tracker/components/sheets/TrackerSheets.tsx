import { CommandReferenceSheet } from '@/features/shortcuts/components/CommandReferenceSheet';
import { NoteTablesSheet } from '@/features/tables/components/NoteTablesSheet';
import { AddTrackSheet } from '@/features/tracks/components/AddTrackSheet';
import { TrackInstrumentSheet } from '@/features/tracks/components/TrackInstrumentSheet';
import { TrackListSheet } from '@/features/tracks/components/TrackListSheet';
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
  const noteTablesSheet = useTrackerSheet('noteTables');
  const addTrackSheet = useTrackerSheet('addTrack');
  const trackListSheet = useTrackerSheet('trackList');
  const instrumentSheet = useTrackerSheet('instrumentPicker');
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
      <NoteTablesSheet {...noteTablesSheet} />
      <AddTrackSheet {...addTrackSheet} />
      <TrackListSheet {...trackListSheet} />
      <TrackInstrumentSheet {...instrumentSheet} />
    </>
  );
}
