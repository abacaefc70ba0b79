import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { DEFAULT_VELOCITY, LIMITS, type CommandMeaning } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

import { enterVelocity } from '../../commands/field-commands';
import { KeypadButton } from './KeypadButton';
import { MeaningLine } from './MeaningLine';
import { ValueSlider } from './ValueSlider';

const LEVELS = [
  { name: 'Ghost', velocity: 40 },
  { name: 'Soft', velocity: 72 },
  { name: 'Normal', velocity: DEFAULT_VELOCITY },
  { name: 'Accent', velocity: LIMITS.maxVelocity },
];

function describeVelocity(velocity: number): CommandMeaning {
  if (velocity === 0) return ['Plays ', 'nothing', ''];
  return ['Plays at ', `${Math.round((100 * velocity) / LIMITS.maxVelocity)}%`, ' volume'];
}

interface VolumeEditorProps {
  velocity: number;
}

export function VolumeEditor({ velocity }: VolumeEditorProps) {
  const dispatch = useAppDispatch();
  const meaning = describeVelocity(velocity);
  return (
    <View>
      <View style={styles.levels}>
        {LEVELS.map((level) => {
          const isCurrent = level.velocity === velocity;
          return (
            <KeypadButton
              key={level.name}
              aria-selected={isCurrent}
              onPress={() => dispatch(enterVelocity(level.velocity))}
              style={styles.level}
              faceStyle={[styles.levelFace, isCurrent && styles.currentFace]}
            >
              <AppText variant="label" tone={isCurrent ? 'onPrimary' : 'default'} isDense>
                {level.name}
              </AppText>
            </KeypadButton>
          );
        })}
      </View>
      <MeaningLine meaning={meaning} detail={`${velocity} of ${LIMITS.maxVelocity}`} />
      <ValueSlider
        label="Volume"
        value={velocity}
        valueText={meaning.join('')}
        range={[0, LIMITS.maxVelocity]}
        defaultValue={DEFAULT_VELOCITY}
        color={colors.fieldVolume}
        hasButtons
        onChange={(value, gestureId) => dispatch(enterVelocity(value, gestureId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', gap: spacing.xs },
  level: { flex: 1 },
  levelFace: { height: sizes.controlLarge },
  currentFace: { backgroundColor: colors.fieldVolume, borderColor: colors.fieldVolume },
});
