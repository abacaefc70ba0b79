import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PatternSheet } from '@/features/patterns/components/PatternSheet';
import { selectPendingCue, selectPlayMode } from '@/features/playback/selectors';
import { selectPatterns, selectProject } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatListNumber } from '@polyrow/project';
import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, PressableBase } from '@polyrow/ui';

import { TempoSheet } from './TempoSheet';
import { TransportButtons } from './TransportButtons';
import { TransportReadout } from './TransportReadout';

interface TransportBarProps {
  isEditingNotes: boolean;
  /** Shown before the tempo, where the display has room. */
  leadingReadouts?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TransportBar({ isEditingNotes, leadingReadouts, style }: TransportBarProps) {
  const [openSheet, setOpenSheet] = useState<'tempo' | 'pattern' | null>(null);
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const swingPct = useAppSelector((state) => selectProject(state).swingPct);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={[styles.bar, style]}>
      <TransportButtons isEditingNotes={isEditingNotes} />
      <View style={styles.display}>
        {leadingReadouts}
        <TransportReadout
          valueText={String(Number(bpm.toFixed(1)))}
          label="BPM"
          onPress={() => setOpenSheet('tempo')}
        />
        <TransportReadout
          valueText={`${swingPct}%`}
          label="Swing"
          onPress={() => setOpenSheet('tempo')}
        />
        <PatternSelector onPress={() => setOpenSheet('pattern')} />
      </View>
      <TempoSheet isOpen={openSheet === 'tempo'} onClose={closeSheet} />
      <PatternSheet isOpen={openSheet === 'pattern'} onClose={closeSheet} />
    </View>
  );
}

function PatternSelector({ onPress }: { onPress: () => void }) {
  const name = useAppSelector((state) => selectCurrentPattern(state).name);
  const number = useAppSelector((state) =>
    formatListNumber(selectPatterns(state).indexOf(selectCurrentPattern(state))),
  );
  const isQueued = useAppSelector((state) => selectPendingCue(state)?.kind === 'pattern');
  const modeLabel = useAppSelector(selectPlayMode) === 'song' ? 'In song' : 'Pattern';
  return (
    <PressableBase
      role="button"
      aria-label={`Pattern: ${number} ${name}`}
      onPress={onPress}
      style={styles.selector}
    >
      <View style={styles.selectorText}>
        <AppText variant="transport" isDense>
          {number}{' '}
          <AppText variant="label" isDense>
            {name}
          </AppText>
        </AppText>
        <AppText variant="small" tone={isQueued ? 'warning' : 'subtle'} isDense>
          {isQueued ? 'Plays next' : modeLabel}
        </AppText>
      </View>
      <Icon name="chevron-down" size={14} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.transportBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: spacing.sm,
  },
  display: {
    flex: 1,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.backgroundInset,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selector: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: 10,
  },
  selectorText: { flex: 1 },
});
