import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  getPlayedPoints,
  getTrackLengthRows,
  type AutoLane,
  type ParameterTarget,
} from '@polyrow/project';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import {
  AppText,
  BreakpointPreview,
  FilterChip,
  IconButton,
  LabelButton,
  PressableBase,
} from '@polyrow/ui';

import { describeTarget } from '../describe-target';
import { listGraphPoints } from '../lane-points';

const LIST_WIDTH = 232;
/** Leaves a part of the previous lane in view, as a sign that the lanes scroll. */
const REVEAL_MARGIN = 64;

export interface LaneEntry {
  lane: AutoLane;
  target: ParameterTarget;
}

interface LaneSelectorProps {
  entries: LaneEntry[];
  selectedEntry: LaneEntry;
  isAtLimit: boolean;
  onSelect: (paramPath: string) => void;
  onAdd: () => void;
}

/** Scrolls to a lane that is selected when it is laid out: a new one, or one that a knob opened. */
function useLaneReveal(axis: 'x' | 'y') {
  const scrollRef = useRef<ScrollView>(null);
  const revealLane = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({
      [axis]: Math.max(0, layout[axis] - REVEAL_MARGIN),
      animated: false,
    });
  return { scrollRef, revealLane };
}

/** The phone's row of lanes above the graph. */
export function LaneChips({
  entries,
  selectedEntry,
  isAtLimit,
  onSelect,
  onAdd,
}: LaneSelectorProps) {
  const { scrollRef, revealLane } = useLaneReveal('x');
  return (
    <View style={styles.chipRow}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {entries.map((entry) => (
          <View
            key={entry.lane.paramPath}
            onLayout={(event) => entry === selectedEntry && revealLane(event)}
          >
            <FilterChip
              label={describeTarget(entry.target)}
              isSelected={entry === selectedEntry}
              onPress={() => onSelect(entry.lane.paramPath)}
            />
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon="add"
        label="Add lane"
        color={colors.primaryText}
        isAtLimit={isAtLimit}
        onPress={onAdd}
      />
    </View>
  );
}

/** The tablet's list of lanes beside the graph, each with its curve. */
export function LaneList({
  entries,
  selectedEntry,
  isAtLimit,
  onSelect,
  onAdd,
}: LaneSelectorProps) {
  const track = useAppSelector(selectCurrentTrack);
  const pattern = useAppSelector(selectCurrentPattern);
  const { scrollRef, revealLane } = useLaneReveal('y');
  const rowCount = getTrackLengthRows(pattern, track);

  return (
    <View style={styles.list}>
      <View style={styles.listViewport}>
        <ScrollView
          ref={scrollRef}
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.listContent}
        >
          {entries.map((entry) => {
            const { lane, target } = entry;
            const isSelected = entry === selectedEntry;
            const points = getPlayedPoints(pattern, track.id, lane);
            return (
              <PressableBase
                key={lane.paramPath}
                aria-selected={isSelected}
                haptic="selection"
                hasPressScale={false}
                onPress={() => onSelect(lane.paramPath)}
                onLayout={(event) => isSelected && revealLane(event)}
                style={[styles.listItem, isSelected && styles.selectedItem]}
              >
                <AppText
                  variant={isSelected ? 'label' : 'labelMedium'}
                  tone={isSelected ? 'default' : 'muted'}
                  isDense
                >
                  {describeTarget(target)}
                </AppText>
                <BreakpointPreview
                  points={listGraphPoints(points, target.definition, rowCount)}
                  xMax={rowCount}
                  color={getTrackColor(track.colorIndex)}
                  height={22}
                  style={styles.preview}
                />
              </PressableBase>
            );
          })}
        </ScrollView>
      </View>
      <LabelButton
        label="Add lane"
        icon="add"
        variant="tonal"
        isAtLimit={isAtLimit}
        onPress={onAdd}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row', alignItems: 'center' },
  chips: { gap: 6, paddingHorizontal: spacing.sm },
  list: {
    width: LIST_WIDTH,
    maxWidth: '28%',
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  // The list takes the graph's height instead of adding its own.
  listViewport: { flexGrow: 1 },
  listContent: { gap: spacing.xxs, padding: spacing.xs },
  listItem: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.pad },
  selectedItem: { backgroundColor: colors.surfaceHigh },
  preview: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  addButton: { marginHorizontal: spacing.sm, marginVertical: spacing.xxs },
});
