import { useState } from 'react';

import { noticeRaised } from '@/features/notices/notice-actions';
import { selectTracks } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS, TRACK_LIMIT_HINT } from '@polyrow/project';
import { LabelButton } from '@polyrow/ui';

import { AddTrackSheet } from './AddTrackSheet';

interface AddTrackButtonProps {
  label: string;
}

export function AddTrackButton({ label }: AddTrackButtonProps) {
  const dispatch = useAppDispatch();
  const isAtLimit = useAppSelector((state) => selectTracks(state).length >= LIMITS.trackCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showLimit = () => dispatch(noticeRaised({ tone: 'warning', title: TRACK_LIMIT_HINT }));
  return (
    <>
      <LabelButton
        label={label}
        accessibilityLabel="New track"
        icon="add"
        variant="tonal"
        isAtLimit={isAtLimit}
        onPress={isAtLimit ? showLimit : () => setIsSheetOpen(true)}
      />
      <AddTrackSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
