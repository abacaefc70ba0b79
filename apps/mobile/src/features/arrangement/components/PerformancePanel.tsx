import { ScrollView, StyleSheet, View } from 'react-native';

import { MacroKnobs } from '@/features/automation/components/MacroKnobs';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { toggleTrackMute, toggleTrackSolo, type Track } from '@polyrow/project';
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

function TrackPads({ page, isWrapped }: { page: PerformancePage; isWrapped: boolean }) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();
  const tracks = useAppSelector(selectTracks);
  const selectedTrackId = useAppSelector((state) => selectCurrentTrack(state).id);

  function getToggleProps({ id, name, muted, solo }: Track) {
    switch (page) {
      case 'mutes':
        return {
          label: `${name} plays`,
          isOn: !muted,
          onPress: () => applyEdit('Mute', (project) => toggleTrackMute(project, id)),
        };
      case 'solos':
        return {
          label: `Solo ${name}`,
          isOn: solo,
          onPress: () => applyEdit('Solo', (project) => toggleTrackSolo(project, id)),
        };
      case 'macros':
        return {
          label: `Macros of ${name}`,
          isOn: id === selectedTrackId,
          onPress: () => dispatch(trackSelected(id)),
        };
    }
  }

  return (
    <View style={[styles.pads, isWrapped && styles.wrappedPads]}>
      {tracks.map((track) => (
        <TrackToggle
          key={track.id}
          track={track}
          {...getToggleProps(track)}
          style={isWrapped ? styles.wrappedPad : styles.scrolledPad}
        />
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
