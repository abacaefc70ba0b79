import { useState } from 'react';

import { reportFailure } from '@/features/notices/notice-actions';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import type { PickedFile } from '@polyrow/contracts';

import { VideoSheet } from '../components/VideoSheet';

/** Picks a video and plays it. Once the user confirms, importVideo runs and the copy is deleted. */
export function useVideoPicking(importVideo: (video: PickedFile) => Promise<unknown>) {
  const { filePicker, fileStorage } = useServices();
  const dispatch = useAppDispatch();
  const [video, setVideo] = useState<PickedFile | null>(null);
  const showFailure = (error: unknown) =>
    dispatch(reportFailure('Could not open the video', error));

  async function closeVideo(file: PickedFile, isConfirmed: boolean) {
    setVideo(null);
    if (isConfirmed) await importVideo(file);
    await fileStorage.deleteEntry(file.path);
  }

  return {
    pickVideo: () => void filePicker.pickVideo().then(setVideo, showFailure),
    videoSheet: video && (
      <VideoSheet
        video={video}
        onConfirm={() => void closeVideo(video, true).catch(showFailure)}
        onCancel={() => void closeVideo(video, false).catch(showFailure)}
      />
    ),
  };
}
