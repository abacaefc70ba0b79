import { colors } from '@polyrow/theme';

import type { RecorderPhase } from './create-recorder';

export const PHASE_LABELS: Record<RecorderPhase, { text: string; color: string }> = {
  idle: { text: 'Ready', color: colors.foregroundSubtle },
  arming: { text: 'Opening input', color: colors.foregroundSubtle },
  armed: { text: 'Listening', color: colors.warning },
  waiting: { text: 'Waiting', color: colors.warning },
  recording: { text: 'Recording', color: colors.record },
  stopping: { text: 'Finishing', color: colors.record },
};
