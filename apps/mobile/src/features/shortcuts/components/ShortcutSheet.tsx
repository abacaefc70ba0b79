import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@polyrow/theme';
import { AppText, Card, ModalSheet, SectionLabel, type SheetProps } from '@polyrow/ui';

import { NOTE_KEY_ROWS, SHORTCUT_BINDINGS, SHORTCUT_GROUPS } from '../bindings';
import type { ShortcutBinding } from '../bindings';
import { EDITOR_SHORTCUTS } from '../editor-shortcuts';
import { describeCombination, listKeyLabels } from '../key-labels';
import { NoteKeyDiagram } from './NoteKeyDiagram';
import { REFERENCE_SHEET_WIDTH, SectionColumns, type ReferenceSection } from './SectionColumns';

const IS_APPLE = Platform.OS === 'ios';

function ShortcutRow({ label, combinations }: Pick<ShortcutBinding, 'label' | 'combinations'>) {
  const spokenKeys = combinations.map((keys) => describeCombination(keys, IS_APPLE));
  return (
    <View accessible aria-label={`${label}: ${spokenKeys.join(' or ')}`} style={styles.row}>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.combinations}>
        {combinations.map((combination, index) => (
          <View key={index} style={styles.keys}>
            {index > 0 && (
              <AppText variant="small" tone="subtle">
                or
              </AppText>
            )}
            {listKeyLabels(combination, IS_APPLE).map((keyLabel) => (
              <View key={keyLabel} style={styles.key}>
                <AppText variant="fieldStrong" isDense>
                  {keyLabel}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function listSections(): ReferenceSection[] {
  const bindings: ShortcutBinding[] = Object.values(SHORTCUT_BINDINGS);
  const groupSections = SHORTCUT_GROUPS.map((title) => ({
    title,
    rows: bindings
      .filter(({ group }) => group === title)
      .map((binding) => <ShortcutRow key={binding.label} {...binding} />),
  }));
  const editorSections = Object.entries(EDITOR_SHORTCUTS).map(([title, shortcuts]) => ({
    title,
    rows: shortcuts.map(({ label, actionIds }) => (
      <ShortcutRow
        key={label}
        label={label}
        combinations={actionIds.flatMap((id) => SHORTCUT_BINDINGS[id].combinations)}
      />
    )),
  }));
  return [...groupSections, ...editorSections];
}

function ShortcutList() {
  return (
    <>
      <SectionLabel title="Notes" detail="By position, on any layout" />
      <Card isPadded style={styles.notes}>
        <View style={styles.manuals}>
          {NOTE_KEY_ROWS.map(({ firstSemitone, codes }) => (
            <NoteKeyDiagram
              key={firstSemitone}
              label={firstSemitone === 0 ? 'Lower octave' : 'Upper octave'}
              codes={codes}
            />
          ))}
        </View>
        <AppText variant="caption" tone="muted">
          On an instrument, volume or command, type its value instead. Shift and a letter chooses a
          command: R for Retrigger, C for Chance.
        </AppText>
      </Card>
      <SectionColumns sections={listSections()} />
    </>
  );
}

export function ShortcutSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return (
    <ModalSheet {...props} maxWidth={REFERENCE_SHEET_WIDTH} title="Keyboard shortcuts">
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
  // The upper octave lies above the lower one, as its keys do, or else to its right.
  manuals: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
});
