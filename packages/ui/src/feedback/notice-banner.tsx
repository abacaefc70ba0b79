import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';

import { IconButton } from '../controls/icon-button';
import { LabelButton } from '../controls/label-button';
import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import { NOTICE_TONES, type NoticeTone } from './notice-tones';

export interface NoticeBannerProps {
  title: string;
  detail?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  dismissLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  title,
  detail,
  tone = 'warning',
  icon,
  action,
  onDismiss,
  dismissLabel = 'Dismiss',
  style,
}: NoticeBannerProps) {
  const { color, icon: toneIcon } = NOTICE_TONES[tone];
  const toneStyle = {
    backgroundColor: withOpacity(color, 0.09),
    borderColor: withOpacity(color, 0.34),
  };
  return (
    <View role="alert" style={[styles.banner, toneStyle, onDismiss && styles.dismissible, style]}>
      <Icon name={icon ?? `${toneIcon}-outline`} size={sizes.iconLarge} color={color} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {!!detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {action && <LabelButton {...action} variant="tonal" />}
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={sizes.iconSmall}
          label={dismissLabel}
          color={colors.foregroundMuted}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  dismissible: { paddingRight: 0 },
  texts: { flex: 1, gap: 1, padding: 10 },
});
