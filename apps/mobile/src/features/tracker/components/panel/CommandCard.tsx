import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import {
  COMMAND_DEFINITIONS,
  describeCommand,
  findCommandProblem,
  type FxCmd,
} from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, Card } from '@polyrow/ui';

import { selectCommandContext, selectCursor, selectValueFormat } from '../../selectors';
import { formatFieldValue } from '../../value-format';
import { CommandActions } from './CommandActions';
import { CommandSlider } from './CommandSlider';

interface CommandCardProps {
  command: FxCmd;
  commandIndex: number;
}

export function CommandCard({ command, commandIndex }: CommandCardProps) {
  const context = useAppSelector(selectCommandContext);
  const valueFormat = useAppSelector(selectValueFormat);
  const isAtCursor = useAppSelector((state) => {
    const cursor = selectCursor(state);
    return cursor.field === 'command' && cursor.commandIndex === commandIndex;
  });
  const { name } = COMMAND_DEFINITIONS[command.code];
  const problem = findCommandProblem(command.code, context);
  return (
    <Card style={[styles.card, isAtCursor && styles.currentCard]}>
      <View style={styles.texts}>
        <AppText variant="label" isDense>
          {name}{' '}
          <AppText variant="field" color={colors.fieldCommand} isDense>
            {command.code}
          </AppText>{' '}
          <AppText variant="field" isDense>
            {formatFieldValue(command.value, valueFormat)}
          </AppText>
        </AppText>
        <AppText variant="caption" tone={problem ? 'warning' : 'muted'} isDense numberOfLines={2}>
          {problem ?? describeCommand(command, context).join('')}
        </AppText>
      </View>
      <View style={styles.controls}>
        <View style={styles.slider}>
          <CommandSlider command={command} commandIndex={commandIndex} />
        </View>
        <CommandActions code={command.code} commandIndex={commandIndex} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 62,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: spacing.md,
    backgroundColor: colors.surfaceMedium,
  },
  currentCard: { borderColor: colors.foregroundSubtle },
  texts: {
    flexGrow: 1,
    flexBasis: 150,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    gap: spacing.xxs,
  },
  // In a narrow inspector the controls wrap under the texts.
  controls: { flexGrow: 1, flexBasis: 170, flexDirection: 'row' },
  slider: { flex: 1 },
});
