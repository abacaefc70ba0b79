import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectProject, selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  findInstrument,
  formatListNumber,
  LIMITS,
  type Project,
  type Track,
} from '@polyrow/project';
import { getTrackColor, spacing } from '@polyrow/theme';
import {
  Card,
  IconButton,
  ListItem,
  ModalSheet,
  NumberBadge,
  ReorderableList,
  useBoundedDeferredValue,
  type SheetProps,
} from '@polyrow/ui';

import { reorderTrack } from '../track-commands';
import { AddTrackButton } from './AddTrackButton';
import { TrackActionsSheet } from './TrackActionsSheet';

function describeTrack(project: Project, { kind, instrumentId, muted, solo }: Track): string {
  const instrumentName = findInstrument(project, instrumentId)?.name ?? 'No instrument';
  const parts = [muted && 'Muted', solo && 'Solo', kind === 'midi' ? 'MIDI out' : instrumentName];
  return parts.filter(Boolean).join(' · ');
}

export function TrackListSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const trackCount = useAppSelector((state) => selectTracks(state).length);
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Tracks"
      detail={`${trackCount} of ${LIMITS.trackCount}`}
    >
      <TrackList onSelected={onClose} />
      <AddTrackButton label="Add a track" />
    </ModalSheet>
  );
}

interface TrackRowsProps {
  project: Project;
  selectedTrackId: string;
  onMove: (fromIndex: number, toIndex: number) => void;
  onSelect: (trackId: string) => void;
  onEdit: (trackId: string) => void;
}

function TrackRows({ project, selectedTrackId, onMove, onSelect, onEdit }: TrackRowsProps) {
  return (
    <ReorderableList
      items={project.tracks}
      getKey={(track) => track.id}
      getLabel={(track) => track.name}
      gap={spacing.xs}
      onMove={onMove}
      renderItem={(track, index, { handle }) => (
        <Card
          style={track.id === selectedTrackId && { borderColor: getTrackColor(track.colorIndex) }}
        >
          <ListItem
            title={track.name}
            subtitle={describeTrack(project, track)}
            subtitleLineCount={1}
            leading={
              <NumberBadge text={formatListNumber(index)} color={getTrackColor(track.colorIndex)} />
            }
            onPress={() => onSelect(track.id)}
            trailing={
              <View style={styles.trailing}>
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Edit ${track.name}`}
                  onPress={() => onEdit(track.id)}
                />
                {handle}
              </View>
            }
          />
        </Card>
      )}
    />
  );
}

function TrackList({ onSelected }: { onSelected: () => void }) {
  const dispatch = useAppDispatch();
  const project = useAppSelector(selectProject);
  const selectedTrackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const [menu, setMenu] = useState({ isOpen: false, trackId: selectedTrackId });
  // A dropped row must not jump back. The menu's edits render later, since they shift all rows.
  const [isDropped, setIsDropped] = useState(false);

  function dropTrack(fromIndex: number, toIndex: number) {
    setIsDropped(true);
    dispatch(reorderTrack(fromIndex, toIndex));
  }

  function openMenu(trackId: string) {
    setIsDropped(false);
    setMenu({ isOpen: true, trackId });
  }

  function selectTrack(trackId: string) {
    dispatch(trackSelected(trackId));
    onSelected();
  }

  const rows = (
    <TrackRows
      project={project}
      selectedTrackId={selectedTrackId}
      onMove={dropTrack}
      onSelect={selectTrack}
      onEdit={openMenu}
    />
  );
  const deferredRows = useBoundedDeferredValue(rows);

  return (
    <>
      {isDropped ? rows : deferredRows}
      <TrackActionsSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center' },
});
