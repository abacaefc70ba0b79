import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, IconButton } from '@polyrow/ui';

import { CONNECTION_ICONS, describePort } from '../describe-port';
import { portForgotten } from '../midi-slice';
import type { ListedPort } from '../selectors';

const LIGHT_SIZE = 6;

interface PortRowProps {
  port: ListedPort;
  /** An activity light; without it, the row has none. */
  light?: { activity: string | null };
  children?: ReactNode;
}

export function PortRow({ port, light, children }: PortRowProps) {
  const dispatch = useAppDispatch();
  const activity = light?.activity ? `receiving ${light.activity}` : null;
  return (
    <View style={styles.row}>
      <Icon name={CONNECTION_ICONS[port.connection]} size={sizes.iconLarge} />
      <View style={styles.texts}>
        <AppText tone={port.isConnected ? 'default' : 'muted'} numberOfLines={3}>
          {port.name}
        </AppText>
        <View style={styles.status}>
          {light && <View style={[styles.light, activity !== null && styles.activeLight]} />}
          <AppText
            variant="caption"
            tone={port.isConnected ? 'muted' : 'warning'}
            style={styles.statusText}
          >
            {describePort(port, activity)}
          </AppText>
        </View>
      </View>
      <View style={styles.controls}>
        {!port.isConnected && (
          <IconButton
            icon="trash-outline"
            label={`Forget ${port.name}`}
            iconSize={sizes.iconSmall}
            color={colors.foregroundSubtle}
            onPress={() => dispatch(portForgotten(port.id))}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listItem,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
  light: {
    width: LIGHT_SIZE,
    height: LIGHT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  },
  activeLight: { backgroundColor: colors.success },
  // The 44-point targets reach into the row's padding.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
