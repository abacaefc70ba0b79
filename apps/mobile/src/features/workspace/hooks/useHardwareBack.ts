import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { hasOpenSheet } from '@polyrow/ui';

/** Handles Android's back button while the calling screen is visible and no sheet is open. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isVisible = useIsScreenVisible();
  const handleBack = useEffectEvent(() => {
    if (hasOpenSheet()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled, isVisible]);
}
