import { ScrollView, StyleSheet } from 'react-native';

import { EmptyView, useLayoutClass } from '@polyrow/ui';

import { SampleSourceButtons } from './SampleSourceButtons';

interface EmptySamplerProps {
  trackId: string;
  color: string;
}

export function EmptySampler({ trackId, color }: EmptySamplerProps) {
  const isShort = useLayoutClass() === 'short';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyView
        icon={isShort ? undefined : 'pulse-outline'}
        iconColor={color}
        title="No samples yet"
        detail="Start with a drum kit, or load a sound to play across the keys or slice."
      >
        <SampleSourceButtons trackId={trackId} />
      </EmptyView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
