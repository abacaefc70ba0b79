import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fontScaleLimits, radii, sizes, spacing, textStyles } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { Icon } from '../foundation/icon';
import { SheetContext } from '../sheets/sheet-context';
import { IconButton } from './icon-button';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  style,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const sheet = use(SheetContext);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  // Opening the keyboard during a sheet's entrance would interrupt the animation.
  const shouldFocus = autoFocus && (sheet?.hasOpened ?? true);

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="captionMedium" tone="subtle">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={fontScaleLimits.content}
          placeholderTextColor={colors.foregroundSubtle}
          selectionColor={colors.primary}
          onKeyPress={({ nativeEvent }) => {
            if (nativeEvent.key === 'Escape') sheet?.onClose();
          }}
          {...inputProps}
          onFocus={(event) => {
            // A sheet rises above the keyboard only while it knows the focused input.
            const { target } = event.nativeEvent;
            keyboardState?.set({ ...keyboardState.get(), target });
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {!!error && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

export interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={sizes.iconSmall} color={colors.foregroundSubtle} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={colors.foregroundSubtle}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.backgroundInset,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.record },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.foreground,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
