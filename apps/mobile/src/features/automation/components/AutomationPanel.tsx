import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  addAutomationLane,
  findAutomationLane,
  findParameterTarget,
  LANE_LIMIT_HINT,
  LIMITS,
  type ParameterTarget,
} from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, Card, FilterChip, IconButton, LabelButton, SectionLabel } from '@polyrow/ui';

import { describeTargetOwner } from '../describe-target';
import { AutomationLane } from './AutomationLane';
import { TargetPickerSheet } from './TargetPickerSheet';

interface AutomationPanelProps {
  selectedPath: string | undefined;
  onSelectPath: (path: string) => void;
}

function getLaneLabel(target: ParameterTarget): string {
  const { label } = target.definition;
  return target.owner.kind === 'effect'
    ? `${describeTargetOwner(target)} ${label.toLowerCase()}`
    : label;
}

/** The automation lanes of the selected track. */
export function AutomationPanel({ selectedPath, onSelectPath }: AutomationPanelProps) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();
  const project = useAppSelector(selectProject);
  const track = useAppSelector(selectCurrentTrack);
  const patternId = useAppSelector((state) => selectCurrentPattern(state).id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const entries = track.automation.flatMap((lane) => {
    const target = findParameterTarget(project, track, lane.paramPath);
    return target ? [{ lane, target }] : [];
  });
  const selectedEntry = entries.find(({ lane }) => lane.paramPath === selectedPath) ?? entries[0];
  const isAtLimit = track.automation.length >= LIMITS.automationLaneCount;

  function requestLane() {
    if (isAtLimit) dispatch(noticeRaised({ tone: 'warning', title: LANE_LIMIT_HINT }));
    else setIsPickerOpen(true);
  }

  function addLane(path: string) {
    if (applyEdit('Add automation lane', (draft) => addAutomationLane(draft, track.id, path)))
      onSelectPath(path);
  }

  return (
    <>
      <SectionLabel
        title="Automation"
        detail={`${track.automation.length} of ${LIMITS.automationLaneCount} lanes`}
      />
      {selectedEntry ? (
        <Card style={styles.card}>
          <View style={styles.header}>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.chips}
            >
              {entries.map((entry) => (
                <FilterChip
                  key={entry.lane.paramPath}
                  label={getLaneLabel(entry.target)}
                  isSelected={entry === selectedEntry}
                  onPress={() => onSelectPath(entry.lane.paramPath)}
                />
              ))}
            </ScrollView>
            <IconButton
              icon="add"
              label="Add lane"
              color={colors.primaryText}
              isAtLimit={isAtLimit}
              onPress={requestLane}
            />
          </View>
          <AutomationLane
            key={`${track.id} ${patternId} ${selectedEntry.lane.paramPath}`}
            lane={selectedEntry.lane}
            definition={selectedEntry.target.definition}
          />
        </Card>
      ) : (
        <Card variant="dashed" isPadded style={styles.empty}>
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
  card: { overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  chips: { gap: 6, paddingHorizontal: spacing.sm },
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  emptyText: { textAlign: 'center', maxWidth: 320 },
});
