import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MacroKnobs } from '@/features/automation/components/MacroKnobs';
import { selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { toggleMute, toggleSolo } from '@/features/tracker/commands/track-commands';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Track } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { SectionLabel, SegmentedControl } from '@polyrow/ui';

import { TrackToggle } from './TrackToggle';

const PAGES = [
  { value: 'mutes', label: 'Mutes' },
  { value: 'solos', label: 'Solos' },
  { value: 'macros', label: 'Macros' },
] as const;

export type PerformancePage = (typeof PAGES)[number]['value'];

interface PerformanceDrawerProps {
  page: PerformancePage | null;
  onPageChange: (page: PerformancePage | null) => void;
}

/** Below the sections on a phone: one page at a time, and none until the user opens one. */
export function PerformanceDrawer({ page, onPageChange }: PerformanceDrawerProps) {
  return (
    <View style={styles.drawer}>
      <SegmentedControl
        label="Perform"
        options={PAGES}
        value={page}
        onChange={(value) => onPageChange(value === page ? null : value)}
      />
      {page === 'macros' && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <TrackPads page={page} isWrapped={false} />
        </ScrollView>
      )}
      {page === 'macros' ? <MacroKnobs /> : page !== null && <TrackPads page={page} isWrapped />}
    </View>
  );
}

/** Beside the sections on a wide screen: everything at once. */
export function PerformancePanel() {
  return (
    <>
      {PAGES.map(({ value, label }) => (
        <View key={value}>
          <SectionLabel title={label} />
          <TrackPads page={value} isWrapped />
        </View>
      ))}
      <MacroKnobs />
    </>
  );
}

interface TrackPadProps {
  track: Track;
  page: PerformancePage;
  isWrapped: boolean;
}

// Memoized by hand: a change of one track must not render the pads of the others.
const TrackPad = memo(function TrackPad({ track, page, isWrapped }: TrackPadProps) {
  const { id, name, muted, solo } = track;
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector((state) => selectCurrentTrack(state).id === id);
  const togglesByPage = {
    mutes: { label: `${name} plays`, isOn: !muted, onPress: () => dispatch(toggleMute(track)) },
    solos: { label: `Solo ${name}`, isOn: solo, onPress: () => dispatch(toggleSolo(track)) },
    macros: {
      label: `Macros of ${name}`,
      isOn: isSelected,
      onPress: () => dispatch(trackSelected(id)),
    },
  };
  return (
    <TrackToggle
      track={track}
      {...togglesByPage[page]}
      style={isWrapped ? styles.wrappedPad : styles.scrolledPad}
    />
  );
});

function TrackPads({ page, isWrapped }: Omit<TrackPadProps, 'track'>) {
  const tracks = useAppSelector(selectTracks);
  return (
    <View style={[styles.pads, isWrapped && styles.wrappedPads]}>
      {tracks.map((track) => (
        <TrackPad key={track.id} track={track} page={page} isWrapped={isWrapped} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  pads: { flexDirection: 'row' },
  wrappedPads: { flexWrap: 'wrap', marginHorizontal: -3 },
  wrappedPad: { width: '25%' },
  scrolledPad: { width: 80 },
});
