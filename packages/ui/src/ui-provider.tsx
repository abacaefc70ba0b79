import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { HardwareKeys } from '@polyrow/contracts';
import { colors } from '@polyrow/theme';

import { ToastHost } from './feedback/toast';
import { closeTopSheet, useHasOpenSheet } from './sheets/sheet-stack';

export interface UiProviderProps {
  children: ReactNode;
  /** Lets Escape close the topmost sheet. */
  hardwareKeys?: HardwareKeys;
}

/** Hosts gestures, sheets and toasts. Mount it inside every provider that sheet content reads. */
export function UiProvider({ children, hardwareKeys }: UiProviderProps) {
  const isCovered = useHasOpenSheet();

  useEffect(
    () =>
      hardwareKeys?.subscribeToKeys(({ code, isDown, isRepeat }) => {
        if (code === 'Escape' && isDown && !isRepeat) closeTopSheet();
      }),
    [hardwareKeys],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <View style={styles.layer}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.layer}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  layer: { flex: 1 },
});
