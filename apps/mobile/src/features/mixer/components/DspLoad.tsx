import { useEffect, useState } from 'react';

import { usePlaybackStatus } from '@/features/playback/provider';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { AppText } from '@polyrow/ui';

/** The engine reports every frame, which is too fast to read. */
const REFRESH_INTERVAL_MS = 500;
const WARNING_PERCENT = 80;

export function DspLoad() {
  const { getCurrentStatus } = usePlaybackStatus();
  const isVisible = useIsScreenVisible();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    if (!isVisible) return;
    const refreshLoad = () => setPercent(Math.round(100 * getCurrentStatus().dspLoad));
    const interval = setInterval(refreshLoad, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getCurrentStatus, isVisible]);

  return (
    <AppText variant="rowNumber" tone={percent >= WARNING_PERCENT ? 'warning' : 'subtle'} isDense>
      {`DSP ${percent}%`}
    </AppText>
  );
}
