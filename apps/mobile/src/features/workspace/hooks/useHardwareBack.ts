import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { hasOpenSheet } from '@polyrow/ui';

/** Handles Android's back button while the calling screen is focused and no sheet is open. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    if (hasOpenSheet()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
