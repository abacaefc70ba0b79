import { useNavigation } from '@react-navigation/native';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useAppDispatch } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import type { IconName } from '@polyrow/ui';

import { collectFiles, collectPickedFiles } from '../collect-commands';
import { useIsConnected } from './useIsConnected';
import { useVideoPicking } from './useVideoPicking';

export interface SoundSource {
  shortLabel: string;
  label: string;
  detail: string;
  icon: IconName;
  isOffline?: boolean;
  onPress: () => void;
}

/** The ways to add a sound. The caller renders videoSheet. */
export function useSoundSources() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useIsConnected() === false;
  const { pickVideo, videoSheet } = useVideoPicking((video) =>
    dispatch(collectFiles([video], 'video')),
  );

  function openWeb() {
    const detail = 'Connect to the internet to add sounds from the web.';
    if (isOffline) dispatch(noticeRaised({ tone: 'warning', title: 'No connection', detail }));
    else navigation.navigate('WebCapture');
  }

  const sources: SoundSource[] = [
    {
      shortLabel: 'File',
      label: 'From a file',
      detail: `Audio up to ${LIMITS.importSeconds / 60} minutes`,
      icon: 'document-outline',
      onPress: () => void dispatch(collectPickedFiles()),
    },
    {
      shortLabel: 'Video',
      label: 'From a video',
      detail: 'Keeps only the sound',
      icon: 'videocam-outline',
      onPress: pickVideo,
    },
    {
      shortLabel: 'Web',
      label: 'From the web',
      detail: isOffline ? 'Needs a connection' : 'Browse, then tap an audio link',
      icon: 'globe-outline',
      isOffline,
      onPress: openWeb,
    },
    {
      shortLabel: 'Record',
      label: 'Record',
      detail: 'Microphone, track or master',
      icon: 'mic-outline',
      onPress: () => navigation.navigate('Recorder'),
    },
  ];
  return { sources, videoSheet };
}
