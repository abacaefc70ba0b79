import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@polyrow/theme';

import { AppText, type TextTone } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import { PressableBase, type AvailabilityProps } from '../foundation/pressable-base';

export interface ListItemProps extends AvailabilityProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  subtitleTone?: TextTone;
  /** Truncates a subtitle that holds a user's text. By default it wraps in full. */
  subtitleLineCount?: number;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  /** Lies outside the row's own press area, so it may be a control. */
  trailing?: ReactNode;
  valueText?: string;
  hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListItem({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'muted',
  subtitleLineCount,
  icon,
  iconColor,
  leading,
  trailing,
  valueText,
  hasChevron = false,
  isChecked,
  onPress,
  testID,
  ...pressableProps
}: ListItemProps) {
  const isRadio = isChecked !== undefined;
  const content = (
    <>
      {isRadio && (
        <Icon
          name={isChecked ? 'radio-button-on' : 'radio-button-off'}
          size={sizes.iconLarge}
          color={isChecked ? colors.primaryText : colors.foregroundSubtle}
        />
      )}
      {icon && <Icon name={icon} size={sizes.iconLarge} color={iconColor} />}
      {leading}
      <View style={styles.texts}>
        <AppText tone={titleTone} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone={subtitleTone} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {!!valueText && (
        <AppText variant="detail" tone="muted" numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
      )}
      {hasChevron && <Icon name="chevron-forward" size={16} color={colors.foregroundSubtle} />}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <PressableBase
          {...pressableProps}
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isChecked}
          hasPressScale={false}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </PressableBase>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.listItem,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
