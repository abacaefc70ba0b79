import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CommandMeaning } from '@polyrow/project';
import { fontFamilies, sizes, spacing } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

interface MeaningLineProps {
  meaning: CommandMeaning;
  detail: string;
  isWarning?: boolean;
  children?: ReactNode;
}

/** A value in words, with its number or a warning beside it. */
export function MeaningLine({ meaning, detail, isWarning, children }: MeaningLineProps) {
  const [prefix, value, suffix] = meaning;
  return (
    <View style={styles.line}>
      <AppText variant="title" isDense adjustsFontSizeToFit style={styles.sentence}>
        {prefix}
        <AppText variant="title" isDense>
          {value}
        </AppText>
        {suffix}
      </AppText>
      <AppText
        variant={isWarning ? 'small' : 'field'}
        tone={isWarning ? 'warning' : 'muted'}
        isDense
      >
        {detail}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  sentence: { flex: 1, fontFamily: fontFamilies.regular },
});
