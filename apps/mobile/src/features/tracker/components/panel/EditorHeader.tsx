import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCurrentInstrument } from '@/features/selection/selectors';
import { TrackHeader } from '@/features/tracks/components/TrackHeader';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@polyrow/project';
import { spacing } from '@polyrow/theme';

import { selectCurrentTrackLength } from '../../selectors';

interface EditorHeaderProps {
  actions: ReactNode;
}

/** The selected track above the piano roll, the docked keys or the docked macros. */
export function EditorHeader({ actions }: EditorHeaderProps) {
  const instrumentName = useAppSelector((state) => selectCurrentInstrument(state)?.name);
  const length = formatCount(useAppSelector(selectCurrentTrackLength), 'row');
  return (
    <TrackHeader
      subtitle={instrumentName ? `${instrumentName} · ${length}` : length}
      actions={<View style={styles.actions}>{actions}</View>}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
