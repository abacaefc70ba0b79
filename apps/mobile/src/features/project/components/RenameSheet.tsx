import { LIMITS } from '@polyrow/project';
import { TextPromptSheet, type SheetProps } from '@polyrow/ui';

interface RenameSheetProps extends SheetProps {
  name: string;
  submitLabel?: string;
  onRename: (name: string) => void;
}

function validateName(name: string): string | null {
  if (name.length === 0) return 'Enter a name.';
  return name.length > LIMITS.nameLength ? `Use at most ${LIMITS.nameLength} characters.` : null;
}

export function RenameSheet({
  name,
  submitLabel = 'Rename',
  onRename,
  ...sheetProps
}: RenameSheetProps) {
  return (
    <TextPromptSheet
      {...sheetProps}
      label="Name"
      initialValue={name}
      submitLabel={submitLabel}
      validate={validateName}
      onSubmit={onRename}
    />
  );
}
