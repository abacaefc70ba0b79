import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  addAutomationLane,
  findAutomationLane,
  findParameterTarget,
  formatCount,
  LANE_LIMIT_HINT,
  LIMITS,
  removeAutomationLane,
} from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  Card,
  Icon,
  LabelButton,
  NoticeBanner,
  SectionLabel,
  useLayoutClass,
} from '@polyrow/ui';

import { AutomationLane } from './AutomationLane';
import { LaneChips, LaneList } from './LaneSelectors';
import { TargetPickerSheet } from './TargetPickerSheet';

interface AutomationPanelProps {
  selectedPath: string | undefined;
  onSelectPath: (path: string) => void;
  onLaneAdded: (path: string) => void;
}

/** The automation lanes of the selected track. */
export function AutomationPanel({ selectedPath, onSelectPath, onLaneAdded }: AutomationPanelProps) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();
  const project = useAppSelector(selectProject);
  const track = useAppSelector(selectCurrentTrack);
  const patternId = useAppSelector((state) => selectCurrentPattern(state).id);
  const isWide = useLayoutClass() === 'wide';
  const LaneSelector = isWide ? LaneList : LaneChips;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const entries = track.automation.flatMap((lane) => {
    const target = findParameterTarget(project, track, lane.paramPath);
    return target ? [{ lane, target }] : [];
  });
  const selectedEntry = entries.find(({ lane }) => lane.paramPath === selectedPath) ?? entries[0];
  const inactiveLanes = track.automation.filter(
    (lane) => !entries.some((entry) => entry.lane === lane),
  );
  const isAtLimit = track.automation.length >= LIMITS.automationLaneCount;

  function requestLane() {
    if (isAtLimit) dispatch(noticeRaised({ tone: 'warning', title: LANE_LIMIT_HINT }));
    else setIsPickerOpen(true);
  }

  function addLane(path: string) {
    if (applyEdit('Add automation lane', (draft) => addAutomationLane(draft, track.id, path)))
      onLaneAdded(path);
  }

  function removeInactiveLanes() {
    applyEdit('Remove unused lanes', (draft) => {
      for (const { paramPath } of inactiveLanes) removeAutomationLane(draft, track.id, paramPath);
    });
  }

  return (
    <>
      <SectionLabel
        title="Automation"
        detail={`${track.automation.length} of ${LIMITS.automationLaneCount} lanes`}
      />
      {inactiveLanes.length > 0 && (
        <NoticeBanner
          title={formatCount(inactiveLanes.length, 'unused lane')}
          detail="For controls that this track does not have now."
          action={{ label: 'Remove', onPress: removeInactiveLanes }}
        />
      )}
      {selectedEntry ? (
        <Card style={[styles.card, isWide && styles.wideCard]}>
          <LaneSelector
            entries={entries}
            selectedEntry={selectedEntry}
            isAtLimit={isAtLimit}
            onSelect={onSelectPath}
            onAdd={requestLane}
          />
          <View style={isWide ? styles.wideLane : styles.card}>
            <AutomationLane
              key={`${track.id} ${patternId} ${selectedEntry.lane.paramPath}`}
              lane={selectedEntry.lane}
              definition={selectedEntry.target.definition}
            />
          </View>
        </Card>
      ) : (
        <Card variant="dashed" isPadded style={styles.empty}>
          <Icon name="analytics-outline" size={sizes.iconLarge} color={colors.foregroundSubtle} />
          <AppText variant="detail" tone="muted" style={styles.emptyText}>
            A lane moves a control while the track plays. You can also hold any knob to automate it.
          </AppText>
          <LabelButton
            label="Add lane"
            icon="add"
            variant="tonal"
            isAtLimit={isAtLimit}
            onPress={requestLane}
          />
        </Card>
      )}
      <TargetPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Automate"
        detail={track.name}
        isOffered={({ path }) => findAutomationLane(track, path) === undefined}
        onSelect={addLane}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  wideCard: { flexDirection: 'row' },
  wideLane: { flex: 1 },
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  emptyText: { textAlign: 'center', maxWidth: 320 },
});
