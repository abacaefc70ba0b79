import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useChannelProbe } from '@/features/playback/hooks/useChannelProbe';
import { usePlaybackStatus } from '@/features/playback/provider';
import { useAppSelector } from '@/store/hooks';
import { colors } from '@polyrow/theme';
import { GraphCard, IconButton, Oscilloscope } from '@polyrow/ui';

import { selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';
import { useGraphHeight } from './SynthControls';

interface SynthScopeProps {
  title: string;
  isKeyboardShown: boolean;
  onToggleKeyboard: () => void;
}

export function SynthScope({ title, isKeyboardShown, onToggleKeyboard }: SynthScopeProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  const { status } = usePlaybackStatus();
  const samples = useDerivedValue(() => status.get().scope);
  useChannelProbe({ kind: 'track', trackId });
  return (
    <GraphCard title={title}>
      <Oscilloscope samples={samples} color={color} height={useGraphHeight()} />
      <View style={styles.toggle}>
        <IconButton
          icon={isKeyboardShown ? 'musical-notes' : 'musical-notes-outline'}
          label="Show keys"
          isSelected={isKeyboardShown}
          color={isKeyboardShown ? colors.primaryText : colors.foregroundMuted}
          onPress={onToggleKeyboard}
        />
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', top: -4, right: 0 },
});
