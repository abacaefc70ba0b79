import type { Option, OptionValue } from '../controls/option';
import { ListCard } from '../layout/card';
import { ListItem } from '../layout/list-item';
import { ModalSheet, type SheetProps } from './modal-sheet';

export interface SheetOption<Value extends OptionValue> extends Option<Value> {
  detail?: string;
  isDisabled?: boolean;
}

export interface OptionSheetProps<Value extends OptionValue> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  /** Runs after `onClose`. */
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet {...sheetProps}>
      <ListCard role="radiogroup">
        {options.map((option) => (
          <ListItem
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            isChecked={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
