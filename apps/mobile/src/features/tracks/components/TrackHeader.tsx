import { useState } from 'react';

import { selectTracks } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatListNumber } from '@polyrow/project';
import { getTrackColor } from '@polyrow/theme';
import { PageHeader, type PageHeaderProps } from '@polyrow/ui';

import { TrackListSheet } from './TrackListSheet';

/** The page header of the selected track. Its title opens the track list. */
export function TrackHeader(
  headerProps: Pick<PageHeaderProps, 'subtitle' | 'actions' | 'onClose'>,
) {
  const track = useAppSelector(selectCurrentTrack);
  const trackIndex = useAppSelector((state) =>
    selectTracks(state).indexOf(selectCurrentTrack(state)),
  );
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <PageHeader
        {...headerProps}
        title={track.name}
        titleAccessibilityLabel={`Track: ${track.name}`}
        badge={{ text: formatListNumber(trackIndex), color: getTrackColor(track.colorIndex) }}
        onTitlePress={() => setIsListOpen(true)}
      />
      <TrackListSheet isOpen={isListOpen} onClose={() => setIsListOpen(false)} />
    </>
  );
}
