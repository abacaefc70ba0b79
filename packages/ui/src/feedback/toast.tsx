import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, motion, radii, sizes, spacing } from '@polyrow/theme';

import { IconButton } from '../controls/icon-button';
import { AppText } from '../foundation/app-text';
import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/icon';
import { hasOpenSheet } from '../sheets/sheet-stack';
import { NOTICE_TONES, type NoticeTone } from './notice-tones';

export interface ToastContent {
  tone: NoticeTone;
  title: string;
  detail?: string;
}

/** A confirmation without `detail` is a small capsule that covers no keys and lets touches through. */
export function presentToast({ tone, title, detail }: ToastContent): void {
  const isBrief = (tone === 'info' || tone === 'success') && !detail;
  if (tone !== 'info') triggerHaptic(tone);
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
  Toast.show({
    type: isBrief ? 'brief' : 'full',
    text1: title,
    text2: detail,
    props: { tone },
    // A sheet's buttons are at the bottom of the screen.
    position: isBrief || hasOpenSheet() ? 'top' : 'bottom',
    visibilityTime: isBrief && tone === 'info' ? motion.briefToastMs : motion.toastMs,
  });
}

type ToastProps = ToastConfigParams<{ tone?: NoticeTone }>;

function BriefToast({ text1, props, isVisible }: ToastProps) {
  const { color, icon } = NOTICE_TONES.success;
  return (
    <View aria-hidden={!isVisible} style={[styles.capsule, styles.untouchable]}>
      {props.tone === 'success' && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <AppText variant="label" isDense numberOfLines={2} style={styles.capsuleText}>
        {text1}
      </AppText>
    </View>
  );
}

function FullToast({ text1, text2, props, isVisible, hide }: ToastProps) {
  const { color, icon } = NOTICE_TONES[props.tone ?? 'info'];
  return (
    <View aria-hidden={!isVisible} style={[styles.card, !isVisible && styles.untouchable]}>
      <Icon name={icon} size={sizes.iconLarge} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {!!text2 && (
          <AppText variant="caption" tone="muted">
            {text2}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        iconSize={sizes.iconSmall}
        label="Dismiss message"
        color={colors.foregroundMuted}
        isDisabled={!isVisible}
        onPress={hide}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  brief: (props) => <BriefToast {...props} />,
  full: (props) => <FullToast {...props} />,
  // The library renders its default type before the first toast.
  success: () => null,
};

const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      topOffset={insets.top + sizes.header + sizes.transportBar + spacing.sm}
      bottomOffset={insets.bottom + sizes.tabBar + spacing.md}
    />
  );
}

const styles = StyleSheet.create({
  capsule: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
    backgroundColor: colors.surfaceSelected,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  capsuleText: { flexShrink: 1 },
  card: {
    width: '94%',
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surfaceHigh,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  texts: { flex: 1, gap: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
  untouchable: { pointerEvents: 'none' },
});
