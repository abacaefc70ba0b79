import { colors } from '@polyrow/theme';

export const NOTICE_TONES = {
  info: { color: colors.primaryText, icon: 'information-circle' },
  success: { color: colors.success, icon: 'checkmark-circle' },
  warning: { color: colors.warning, icon: 'warning' },
  error: { color: colors.record, icon: 'alert-circle' },
} as const;

export type NoticeTone = keyof typeof NOTICE_TONES;
