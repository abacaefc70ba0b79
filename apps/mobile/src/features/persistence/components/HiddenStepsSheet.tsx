import { StyleSheet, View } from 'react-native';

import { selectProject } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatListNumber, listHiddenSteps, type HiddenStep } from '@polyrow/project';
import { getTrackColor, spacing } from '@polyrow/theme';
import { AppText, LabelButton, ListCard, ListItem, ModalSheet, NumberBadge } from '@polyrow/ui';

import type { SaveIntent } from '../persistence-slice';
import { answerHiddenStepsPrompt } from '../save-commands';

interface HiddenStepsSheetProps {
  intent: SaveIntent;
  onClose: () => void;
}

function describeHiddenSteps(steps: HiddenStep[]): string {
  const patternCount = new Set(steps.map((step) => step.patternId)).size;
  const stepText = steps.length === 1 ? '1 step' : `${steps.length} steps`;
  return patternCount === 1 ? stepText : `${stepText} in ${patternCount} patterns`;
}

export function HiddenStepsSheet({ intent, onClose }: HiddenStepsSheetProps) {
  const dispatch = useAppDispatch();
  const project = useAppSelector(selectProject);
  const hiddenSteps = listHiddenSteps(project);
  const affectedTracks = project.tracks
    .map((track, index) => ({
      track,
      index,
      steps: hiddenSteps.filter((step) => step.trackId === track.id),
    }))
    .filter(({ steps }) => steps.length > 0);

  return (
    <ModalSheet isOpen title="Keep the hidden rows?" onClose={onClose}>
      <AppText variant="paragraph" tone="muted">
        These steps are past the end of a shortened track. If you keep them, they stay silent and
        come back when you lengthen the track.
      </AppText>
      <ListCard>
        {affectedTracks.map(({ track, index, steps }) => (
          <ListItem
            key={track.id}
            title={track.name}
            valueText={describeHiddenSteps(steps)}
            leading={
              <NumberBadge text={formatListNumber(index)} color={getTrackColor(track.colorIndex)} />
            }
          />
        ))}
      </ListCard>
      <View style={styles.buttons}>
        <LabelButton
          label="Discard"
          variant="danger"
          size="large"
          onPress={() => dispatch(answerHiddenStepsPrompt(intent, 'discard'))}
          style={styles.button}
        />
        <LabelButton
          label={intent === 'close' ? 'Keep and close' : 'Keep and save'}
          size="large"
          onPress={() => dispatch(answerHiddenStepsPrompt(intent, 'keep'))}
          style={styles.button}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
