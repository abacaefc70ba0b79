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

function TrackList({ onSelected }: { onSelected: () => void }) {
  const dispatch = useAppDispatch();

  const project = useAppSelector(selectProject);
  const selectedTrack = useAppSelector(selectCurrentTrack);
  const [menu, setMenu] = useState({ isOpen: false, trackId: selectedTrack.id });

  return (
    <>
      <ReorderableList
        items={project.tracks}
        getKey={(track) => track.id}
        getLabel={(track) => track.name}
        gap={spacing.xs}
        onMove={(fromIndex, toIndex) => dispatch(reorderTrack(fromIndex, toIndex))}
        renderItem={(track, index, { handle }) => (
          <Card style={track === selectedTrack && { borderColor: getTrackColor(track.colorIndex) }}>
            <ListItem
              title={track.name}
              subtitle={describeTrack(project, track)}
              subtitleLineCount={1}
              leading={
                <NumberBadge
                  text={formatListNumber(index)}
                  color={getTrackColor(track.colorIndex)}
                />
              }
              onPress={() => {
                dispatch(trackSelected(track.id));
                onSelected();
              }}
              trailing={
                <View style={styles.trailing}>
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={`Edit ${track.name}`}
                    onPress={() => setMenu({ isOpen: true, trackId: track.id })}
                  />
                  {handle}
                </View>
              }
            />
          </Card>
        )}
      />
      <TrackActionsSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center' },
});
