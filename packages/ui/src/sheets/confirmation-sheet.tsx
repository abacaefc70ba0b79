import { AppText } from '../foundation/app-text';
import { ModalSheet, type SheetProps } from './modal-sheet';
import { SheetButtons } from './sheet-buttons';

export interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <ModalSheet {...sheetProps}>
      <AppText variant="paragraph" tone="muted">
        {message}
      </AppText>
      <SheetButtons
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isDestructive={isDestructive}
        onCancel={sheetProps.onClose}
        onConfirm={() => {
          sheetProps.onClose();
          onConfirm();
        }}
      />
    </ModalSheet>
  );
}
