import { useState } from 'react';

import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectTracks } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS, renameTrack, setTrackColor } from '@polyrow/project';
import { ActionListSheet, type SheetAction, type SheetProps } from '@polyrow/ui';

import { duplicateAndSelectTrack, removeTrack, reorderTrack } from '../track-commands';
import { TrackColorSheet } from './TrackColorSheet';

interface TrackActionsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  trackId: string | null;
}

export function TrackActionsSheet({ trackId, ...sheetProps }: TrackActionsSheetProps) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();
  const tracks = useAppSelector(selectTracks);
  const [followUpSheet, setFollowUpSheet] = useState<'rename' | 'color' | null>(null);
  const track = tracks.find(({ id }) => id === trackId);
  if (track === undefined) return null;

  const index = tracks.indexOf(track);
  const closeFollowUpSheet = () => setFollowUpSheet(null);
  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setFollowUpSheet('rename') },
    { label: 'Colour', icon: 'color-palette-outline', onPress: () => setFollowUpSheet('color') },
    {
      label: 'Move left',
      icon: 'arrow-back',
      isDisabled: index === 0,
      onPress: () => dispatch(reorderTrack(index, index - 1)),
    },
    {
      label: 'Move right',
      icon: 'arrow-forward',
      isDisabled: index === tracks.length - 1,
      onPress: () => dispatch(reorderTrack(index, index + 1)),
    },
    {
      label: 'Duplicate',
      icon: 'duplicate-outline',
      isAtLimit: tracks.length >= LIMITS.trackCount,
      onPress: () => dispatch(duplicateAndSelectTrack(track.id)),
    },
    {
      label: 'Delete track',
      detail: 'Removes its notes from every pattern',
      icon: 'trash-outline',
      isDestructive: true,
      isAtLimit: tracks.length === 1,
      onPress: () => dispatch(removeTrack(track.id)),
    },
  ];

  return (
    <>
      <ActionListSheet {...sheetProps} title={track.name} actions={actions} />
      <RenameSheet
        isOpen={followUpSheet === 'rename'}
        onClose={closeFollowUpSheet}
        title="Rename track"
        name={track.name}
        onRename={(name) =>
          applyEdit('Rename track', (project) => renameTrack(project, track.id, name))
        }
      />
      <TrackColorSheet
        isOpen={followUpSheet === 'color'}
        onClose={closeFollowUpSheet}
        detail={track.name}
        colorIndex={track.colorIndex}
        onChange={(colorIndex) =>
          applyEdit('Track colour', (project) => setTrackColor(project, track.id, colorIndex))
        }
      />
    </>
  );
}
