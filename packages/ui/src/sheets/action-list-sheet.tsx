import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, withOpacity } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import type { AvailabilityProps } from '../foundation/pressable-base';
import { Card, ListCard } from '../layout/card';
import { ListItem } from '../layout/list-item';
import { useIsLowWindow } from '../layout/use-layout-class';
import { ModalSheet, type SheetProps } from './modal-sheet';
import { SheetButtons } from './sheet-buttons';

export interface SheetAction extends AvailabilityProps {
  /** Unique within the sheet. */
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Asks inside the sheet before `onPress` runs. */
  confirmation?: { title: string; message: string; confirmLabel: string; cancelLabel?: string };
  /** Runs after the sheet's `onClose`, so it may open another sheet. */
  onPress: () => void;
}

export interface ActionListSheetProps extends SheetProps {
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ActionListSheet({ actions, children, ...sheetProps }: ActionListSheetProps) {
  return (
    <ModalSheet {...sheetProps}>
      {children}
      <ActionList actions={actions} onClose={sheetProps.onClose} />
    </ModalSheet>
  );
}

function ActionList({ actions, onClose }: Pick<ActionListSheetProps, 'actions' | 'onClose'>) {
  const [pendingLabel, setPendingLabel] = useState<string | null>(null);
  const pendingAction = actions.find((action) => action.label === pendingLabel);
  // In a low window, the other actions would push the question's buttons out of view.
  const isListHidden = useIsLowWindow() && pendingAction !== undefined;
  const listedActions = isListHidden ? [] : actions.filter((action) => action !== pendingAction);

  function runAction(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <>
      {listedActions.length > 0 && (
        <ListCard>
          {listedActions.map((action) => (
            <ListItem
              key={action.label}
              title={action.label}
              titleTone={action.isDestructive ? 'danger' : 'default'}
              subtitle={action.detail}
              icon={action.icon}
              iconColor={action.isDestructive ? colors.record : undefined}
              isDisabled={action.isDisabled}
              isAtLimit={action.isAtLimit}
              onPress={() =>
                action.confirmation && !action.isAtLimit
                  ? setPendingLabel(action.label)
                  : runAction(action)
              }
            />
          ))}
        </ListCard>
      )}
      {pendingAction?.confirmation && (
        <Card role="alert" isPadded style={styles.confirmation}>
          <View style={styles.question}>
            <Icon
              name={pendingAction.icon ?? 'warning-outline'}
              size={sizes.iconLarge}
              color={colors.record}
            />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{pendingAction.confirmation.title}</AppText>
              <AppText variant="detail" tone="muted">
                {pendingAction.confirmation.message}
              </AppText>
            </View>
          </View>
          <SheetButtons
            isDestructive
            confirmLabel={pendingAction.confirmation.confirmLabel}
            cancelLabel={pendingAction.confirmation.cancelLabel ?? 'Keep'}
            onConfirm={() => runAction(pendingAction)}
            onCancel={() => setPendingLabel(null)}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    gap: spacing.sm,
    backgroundColor: withOpacity(colors.record, 0.06),
    borderColor: withOpacity(colors.record, 0.4),
  },
  question: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
