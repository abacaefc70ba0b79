import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@polyrow/theme';
import { Icon, TextField } from '@polyrow/ui';

import { resolveAddress } from '../web-address';

interface AddressBarProps {
  /** The address of the shown page, or an empty string. */
  url: string;
  onSubmit: (url: string) => void;
}

export function AddressBar({ url, onSubmit }: AddressBarProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function submitAddress() {
    const text = typedText ?? url;
    if (text.trim() === '') return;
    const address = resolveAddress(text);
    if (address === null) return setError('Enter an http or https address.');
    setTypedText(null);
    onSubmit(address);
  }

  return (
    <TextField
      label="Web address"
      isLabelHidden
      placeholder="Search or address"
      value={typedText ?? url}
      error={error}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="web-search"
      returnKeyType="go"
      selectTextOnFocus
      leading={
        <Icon
          name={typedText === null && url.startsWith('https:') ? 'lock-closed' : 'globe-outline'}
          size={sizes.iconSmall}
          color={colors.foregroundSubtle}
        />
      }
      onChangeText={(text) => {
        setTypedText(text);
        setError(null);
      }}
      onSubmitEditing={submitAddress}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
