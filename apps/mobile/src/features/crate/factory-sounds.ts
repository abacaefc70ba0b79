import { FACTORY_SOUNDS } from '@/features/factory-sounds/factory-catalog';
import { TEMPORARY_DIRECTORY } from '@polyrow/contracts';

import { DEFAULT_SOUND_DETAILS, type Sound } from './sound';

export const FACTORY_CRATE_SOUNDS: readonly Sound[] = FACTORY_SOUNDS.map((sound) => ({
  ...DEFAULT_SOUND_DETAILS,
  ...sound,
  location: 'factory',
  path: `${TEMPORARY_DIRECTORY}/factory/${sound.fileName}`,
  isLoop: sound.bpm !== null,
}));
