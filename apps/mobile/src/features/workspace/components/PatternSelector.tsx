import { StyleSheet, View } from 'react-native';

import { selectPendingCue, selectPlayMode } from '@/features/playback/selectors';
import { selectPatterns } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatListNumber } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, PressableBase } from '@polyrow/ui';

interface PatternSelectorProps {
  /** Gives the name a line of its own. */
  isNarrow: boolean;
  onPress: () => void;
}

export function PatternSelector({ isNarrow, onPress }: PatternSelectorProps) {
  const name = useAppSelector((state) => selectCurrentPattern(state).name);
  const number = useAppSelector((state) =>
    formatListNumber(selectPatterns(state).indexOf(selectCurrentPattern(state))),
  );
  const isQueued = useAppSelector((state) => selectPendingCue(state)?.kind === 'pattern');
  const modeLabel = useAppSelector(selectPlayMode) === 'song' ? 'In song' : 'Pattern';
  const modeText = isNarrow ? `${number} · ${modeLabel}` : modeLabel;
  return (
    <PressableBase
      aria-label={`Pattern: ${number} ${name}`}
      aria-valuetext={isQueued ? 'Plays next' : undefined}
      onPress={onPress}
      style={[styles.selector, isNarrow && styles.narrowSelector]}
    >
      <View style={styles.texts}>
        <View style={styles.title}>
          {!isNarrow && (
            <AppText variant="transport" isDense style={styles.number}>
              {number}
            </AppText>
          )}
          <AppText variant="label" isDense style={styles.texts}>
            {name}
          </AppText>
        </View>
        <AppText variant="small" tone={isQueued ? 'warning' : 'subtle'} isDense>
          {isQueued ? 'Plays next' : modeText}
        </AppText>
      </View>
      <Icon name="chevron-down" size={14} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: spacing.sm,
  },
  narrowSelector: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  texts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  number: { flexShrink: 0 },
});
