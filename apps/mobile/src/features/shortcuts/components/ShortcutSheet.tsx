import { Fragment } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@polyrow/theme';
import { AppText, Card, ListCard, ModalSheet, SectionLabel, type SheetProps } from '@polyrow/ui';

import { NOTE_KEY_ROWS, SHORTCUT_BINDINGS, SHORTCUT_GROUPS } from '../bindings';
import type { ShortcutBinding } from '../bindings';
import { describeCombination, listKeyLabels } from '../key-labels';
import { NoteKeyDiagram } from './NoteKeyDiagram';

const IS_APPLE = Platform.OS === 'ios';

function ShortcutRow({ binding }: { binding: ShortcutBinding }) {
  const spokenKeys = binding.combinations.map((keys) => describeCombination(keys, IS_APPLE));
  return (
    <View accessible aria-label={`${binding.label}: ${spokenKeys.join(' or ')}`} style={styles.row}>
      <AppText variant="detail" style={styles.label}>
        {binding.label}
      </AppText>
      <View style={styles.combinations}>
        {binding.combinations.map((combination, index) => (
          <View key={index} style={styles.keys}>
            {index > 0 && (
              <AppText variant="small" tone="subtle">
                or
              </AppText>
            )}
            {listKeyLabels(combination, IS_APPLE).map((label) => (
              <View key={label} style={styles.key}>
                <AppText variant="fieldStrong" isDense>
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function ShortcutList() {
  const bindings: ShortcutBinding[] = Object.values(SHORTCUT_BINDINGS);
  return (
    <>
      <SectionLabel title="Notes" detail="By position, on any layout" />
      <Card isPadded style={styles.notes}>
        {[...NOTE_KEY_ROWS].reverse().map(({ firstSemitone, codes }) => (
          <NoteKeyDiagram
            key={firstSemitone}
            label={firstSemitone === 0 ? 'Lower octave' : 'Upper octave'}
            codes={codes}
          />
        ))}
        <AppText variant="caption" tone="muted">
          On an instrument, volume or command, type its value instead. Shift and a letter chooses a
          command: R for Retrigger, C for Chance.
        </AppText>
      </Card>
      {SHORTCUT_GROUPS.map((group) => (
        <Fragment key={group}>
          <SectionLabel title={group} />
          <ListCard>
            {bindings
              .filter((binding) => binding.group === group)
              .map((binding) => (
                <ShortcutRow key={binding.label} binding={binding} />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

export function ShortcutSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return (
    <ModalSheet {...props} title="Keyboard shortcuts">
      <ShortcutList />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  combinations: { alignItems: 'flex-end', gap: spacing.xs },
  keys: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  key: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceHigh,
  },
  notes: { gap: spacing.sm },
});
