import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@polyrow/theme';
import { AppText, IconButton, LabelButton, SearchField } from '@polyrow/ui';

import { AppLogo } from './AppLogo';

interface BrowserHeaderProps {
  /** Null while the user is not searching. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
  onOpenSettings: () => void;
  actions?: ReactNode;
}

export function BrowserHeader({
  query,
  onQueryChange,
  onOpenSettings,
  actions,
}: BrowserHeaderProps) {
  if (query !== null) {
    return (
      <View style={styles.header}>
        <SearchField
          autoFocus
          label="Search projects"
          value={query}
          onChangeText={onQueryChange}
          style={styles.expanded}
        />
        <LabelButton label="Cancel" variant="plain" onPress={() => onQueryChange(null)} />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <AppLogo size={32} />
      <AppText role="heading" variant="display" isDense style={styles.expanded}>
        Polyrow
      </AppText>
      {actions}
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant="filled"
        color={colors.foregroundMuted}
        backgroundColor={colors.surfaceMedium}
        onPress={onOpenSettings}
        style={styles.settingsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  expanded: { flex: 1 },
  settingsButton: { marginRight: -spacing.xs },
});
