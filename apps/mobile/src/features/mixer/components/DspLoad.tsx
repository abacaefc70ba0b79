import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePlaybackStatus } from '@/features/playback/provider';
import { AppText } from '@polyrow/ui';

/** The engine reports every frame, which is too fast to read. */
const REFRESH_INTERVAL_MS = 500;
const WARNING_PERCENT = 80;

export function DspLoad() {
  const { getCurrentStatus } = usePlaybackStatus();
  const isFocused = useIsFocused();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const refreshLoad = () => setPercent(Math.round(100 * getCurrentStatus().dspLoad));
    const interval = setInterval(refreshLoad, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getCurrentStatus, isFocused]);

  return (
    <AppText variant="rowNumber" tone={percent >= WARNING_PERCENT ? 'warning' : 'subtle'} isDense>
      {`DSP ${percent}%`}
    </AppText>
  );
}
