import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { TextField } from '../controls/text-field';
import { ModalSheet, type SheetProps } from './modal-sheet';
import { SheetButtons } from './sheet-buttons';

export interface TextPromptSheetProps extends SheetProps {
  label: string;
  initialValue?: string;
  submitLabel?: string;
  /** Receives the trimmed text; returns the message to show, or null when it is valid. */
  validate?: (text: string) => string | null;
  /** Receives the trimmed, valid text, after `onClose`. */
  onSubmit: (text: string) => void;
  inputProps?: Pick<
    TextInputProps,
    'placeholder' | 'keyboardType' | 'autoCapitalize' | 'maxLength'
  >;
}

export function TextPromptSheet(props: TextPromptSheetProps) {
  return props.isOpen ? <OpenTextPrompt {...props} /> : null;
}

function OpenTextPrompt(props: TextPromptSheetProps) {
  // A stray tap on the backdrop must not discard typed text.
  const [isEdited, setIsEdited] = useState(false);
  return (
    <ModalSheet
      isOpen
      title={props.title}
      detail={props.detail}
      onClose={props.onClose}
      isPersistent={isEdited}
    >
      <PromptForm {...props} onEditedChange={setIsEdited} />
    </ModalSheet>
  );
}

interface PromptFormProps extends TextPromptSheetProps {
  onEditedChange: (isEdited: boolean) => void;
}

function PromptForm({
  label,
  initialValue = '',
  submitLabel = 'Save',
  validate,
  onSubmit,
  onClose,
  inputProps,
  onEditedChange,
}: PromptFormProps) {
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validate?.(text.trim()) ?? null;

  function submitText() {
    setHasSubmitted(true);
    if (error !== null) return;
    onClose();
    onSubmit(text.trim());
  }

  return (
    <>
      <TextField
        {...inputProps}
        label={label}
        value={text}
        error={hasSubmitted ? error : null}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        onChangeText={(nextText) => {
          setText(nextText);
          onEditedChange(nextText !== initialValue);
        }}
      />
      <SheetButtons confirmLabel={submitLabel} onConfirm={submitText} onCancel={onClose} />
    </>
  );
}
