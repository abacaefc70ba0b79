import { formatDuration, type Sample } from '@polyrow/project';
import type { IconName } from '@polyrow/ui';

import { getSoundSeconds, type Sound } from './sound';

interface OriginLabel {
  text: string;
  icon: IconName;
}

const ORIGIN_LABELS: Record<Sample['origin'], OriginLabel> = {
  file: { text: 'From a file', icon: 'document-outline' },
  video: { text: 'From video', icon: 'videocam-outline' },
  web: { text: 'From the web', icon: 'globe-outline' },
  record: { text: 'Recording', icon: 'mic-outline' },
  bounce: { text: 'Bounce', icon: 'flash-outline' },
};

export function describeOrigin(sound: Sound): OriginLabel {
  if (sound.location === 'factory') return { text: 'Factory', icon: 'cube-outline' };
  const label = ORIGIN_LABELS[sound.origin];
  return sound.location === 'project' ? { ...label, text: 'Only in this project' } : label;
}

/** "0.4s", "12s" or "1:05". */
export function formatSoundLength(sound: Sound): string {
  const seconds = getSoundSeconds(sound);
  if (seconds >= 60) return formatDuration(seconds);
  return `${Math.max(0.1, seconds).toFixed(seconds < 10 ? 1 : 0)}s`;
}

export function formatAudioFormat({ rate, channels }: Sound): string {
  return `${rate / 1000} kHz ${channels === 1 ? 'mono' : 'stereo'}`;
}
