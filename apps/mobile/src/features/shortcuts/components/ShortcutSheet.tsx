import { Fragment } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { PITCH_CLASS_NAMES } from '@polyrow/project';
import { colors, radii, spacing } from '@polyrow/theme';
import { AppText, Card, ListCard, ModalSheet, SectionLabel, type SheetProps } from '@polyrow/ui';

import { NOTE_KEY_ROWS, SHORTCUT_BINDINGS, SHORTCUT_GROUPS } from '../bindings';
import type { ShortcutBinding } from '../bindings';
import { getKeyLabel, listKeyLabels } from '../key-labels';

function ShortcutRow({ binding }: { binding: ShortcutBinding }) {
  return (
    <View accessible style={styles.row}>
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
            {listKeyLabels(combination, Platform.OS === 'ios').map((label) => (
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

function NoteKeyRow({ codes }: { codes: string[] }) {
  return (
    <View accessible style={styles.manual}>
      {codes.map((code, semitone) => {
        const isBlack = PITCH_CLASS_NAMES[semitone % 12]?.endsWith('#');
        return (
          <View key={code} style={[styles.noteKey, isBlack && styles.blackKey]}>
            <AppText variant="fieldStrong" tone={isBlack ? 'default' : 'onPrimary'} isDense>
              {getKeyLabel(code)}
            </AppText>
          </View>
        );
      })}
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
          <NoteKeyRow key={firstSemitone} codes={codes} />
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
  manual: { height: 46, flexDirection: 'row', gap: 1 },
  noteKey: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: 4,
    backgroundColor: colors.whiteKey,
  },
  blackKey: { height: 30, backgroundColor: colors.backgroundInset },
});
