import { randomUUID } from 'expo-crypto';

import { noticeRaised } from '@/features/notices/notice-actions';
import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useAppStore } from '@/store/hooks';
import { createUniqueName, type PresetKind, type PresetState } from '@polyrow/project';
import type { SheetProps } from '@polyrow/ui';

import { storeUserPreset } from '../preset-commands';

interface SavePresetSheetProps<Kind extends PresetKind> extends Pick<
  SheetProps,
  'isOpen' | 'onClose'
> {
  kind: Kind;
  state: PresetState<Kind>;
  suggestedName: string;
  /** Receives the stored name, which is numbered when the typed one is taken. */
  onSaved?: (name: string) => void;
}

export function SavePresetSheet<Kind extends PresetKind>({
  kind,
  state,
  suggestedName,
  onSaved,
  ...sheetProps
}: SavePresetSheetProps<Kind>) {
  const store = useAppStore();

  async function savePreset(typedName: string) {
    const name = createUniqueName(
      typedName,
      store.getState().presets.userPresets.filter((preset) => preset.kind === kind),
    );
    if (!(await store.dispatch(storeUserPreset({ id: randomUUID(), kind, name, state })))) return;
    store.dispatch(noticeRaised({ tone: 'success', title: 'Preset saved', detail: name }));
    onSaved?.(name);
  }

  return (
    <RenameSheet
      {...sheetProps}
      title="Save preset"
      submitLabel="Save"
      name={suggestedName}
      onRename={savePreset}
    />
  );
}
