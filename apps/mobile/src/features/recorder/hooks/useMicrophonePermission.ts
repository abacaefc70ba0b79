import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { MicrophonePermission } from '@polyrow/contracts';

/** Reads the permission again when the user returns from the system settings. */
export function useMicrophonePermission() {
  const { microphone } = useServices();
  const [permission, setPermission] = useState<MicrophonePermission>('undetermined');

  useEffect(() => {
    const readPermission = () => void microphone.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [microphone]);

  /** Resolves to whether recording is allowed. */
  async function requestPermission(): Promise<boolean> {
    const answer = await microphone.requestPermission();
    setPermission(answer);
    return answer === 'granted';
  }

  return { isDenied: permission === 'denied', requestPermission };
}
