import { EmptyView } from '@polyrow/ui';

import { SampleSourceButtons } from './SampleSourceButtons';

interface EmptySamplerProps {
  trackId: string;
  color: string;
}

export function EmptySampler({ trackId, color }: EmptySamplerProps) {
  return (
    <EmptyView
      icon="pulse-outline"
      iconColor={color}
      title="No samples yet"
      detail="Start with a drum kit, or load a sound to play across the keys or slice."
    >
      <SampleSourceButtons trackId={trackId} />
    </EmptyView>
  );
}
