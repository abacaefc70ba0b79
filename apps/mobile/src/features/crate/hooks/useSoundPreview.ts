import { useEffect, useState } from 'react';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import type { PreviewEvent, Unsubscribe } from '@polyrow/contracts';

import type { Sound } from '../sound';
import { prepareSoundFile } from '../storage/sound-files';

export interface SoundPreview {
  playingId: string | null;
  positionSeconds: number;
  playSound(sound: Sound, startSeconds?: number): void;
  /** Keeps the position. */
  pauseSound(): void;
}

/** Plays one sound at a time, until the calling component unmounts. */
export function useSoundPreview(): SoundPreview {
  const { fileStorage, samplePreview } = useServices();
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<{ sound: Sound; startSeconds: number } | null>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEffect(() => {
    if (request === null) return;
    const { sound, startSeconds } = request;
    let isCurrent = true;
    let stopFile: Unsubscribe | undefined;

    function handleEvent(event: PreviewEvent) {
      if (!isCurrent) return;
      setPositionSeconds(event.kind === 'position' ? event.seconds : 0);
      if (event.kind !== 'position') setRequest(null);
      if (event.kind === 'failed') {
        dispatch(noticeRaised({ tone: 'error', title: `Could not play ${sound.name}` }));
      }
    }
    prepareSoundFile(fileStorage, sound)
      .then(() => {
        if (isCurrent) stopFile = samplePreview.playFile(sound.path, startSeconds, handleEvent);
      })
      .catch(() => handleEvent({ kind: 'failed' }));

    return () => {
      isCurrent = false;
      stopFile?.();
    };
  }, [dispatch, fileStorage, request, samplePreview]);

  return {
    playingId: request?.sound.id ?? null,
    positionSeconds,
    playSound(sound, startSeconds = 0) {
      setPositionSeconds(startSeconds);
      setRequest({ sound, startSeconds });
    },
    pauseSound: () => setRequest(null),
  };
}
