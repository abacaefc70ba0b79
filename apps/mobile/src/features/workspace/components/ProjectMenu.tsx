import { useNavigation } from '@react-navigation/native';

import { shareOpenProject } from '@/features/archive/share-commands';
import { ExportSheet } from '@/features/export/components/ExportSheet';
import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { CommandReferenceSheet } from '@/features/shortcuts/components/CommandReferenceSheet';
import { ShortcutSheet } from '@/features/shortcuts/components/ShortcutSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { renameProject } from '@polyrow/project';
import { ActionListSheet, type SheetAction } from '@polyrow/ui';

import { selectSaveStatusText } from '../selectors';

export type ProjectSheetName = 'menu' | 'rename' | 'export' | 'commands' | 'shortcuts';

interface ProjectMenuProps {
  openSheet: ProjectSheetName | null;
  onOpenSheetChange: (sheet: ProjectSheetName | null) => void;
  onSave: () => void;
  onShowMidi: () => void;
}

/** The project's menu and the sheets that it leads to. */
export function ProjectMenu({
  openSheet,
  onOpenSheetChange,
  onSave,
  onShowMidi,
}: ProjectMenuProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { applyEdit } = useProjectEditor();
  const name = useAppSelector((state) => selectProject(state).name);
  const saveStatusText = useAppSelector((state) =>
    openSheet === 'menu' ? selectSaveStatusText(state) : undefined,
  );
  const getSheetProps = (sheet: ProjectSheetName) => ({
    isOpen: openSheet === sheet,
    onClose: () => onOpenSheetChange(null),
  });

  const actions: SheetAction[] = [
    {
      label: 'Export audio',
      detail: 'The mix or stems, as WAV',
      icon: 'musical-notes-outline',
      onPress: () => onOpenSheetChange('export'),
    },
    {
      label: 'Share project',
      detail: 'With its samples, for another device',
      icon: 'share-outline',
      onPress: () => void dispatch(shareOpenProject()),
    },
    { label: 'MIDI', icon: 'git-network-outline', onPress: onShowMidi },
    { label: 'Save', icon: 'save-outline', onPress: onSave },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => onOpenSheetChange('rename') },
    {
      label: 'Command reference',
      icon: 'book-outline',
      onPress: () => onOpenSheetChange('commands'),
    },
    {
      label: 'Keyboard shortcuts',
      icon: 'keypad-outline',
      onPress: () => onOpenSheetChange('shortcuts'),
    },
    { label: 'Settings', icon: 'settings-outline', onPress: () => navigation.navigate('Settings') },
  ];

  return (
    <>
      <ActionListSheet
        {...getSheetProps('menu')}
        title={name}
        detail={saveStatusText}
        actions={actions}
      />
      <RenameSheet
        {...getSheetProps('rename')}
        title="Rename project"
        name={name}
        onRename={(newName) =>
          applyEdit('Rename project', (project) => renameProject(project, newName))
        }
      />
      <ExportSheet {...getSheetProps('export')} />
      <CommandReferenceSheet {...getSheetProps('commands')} />
      <ShortcutSheet {...getSheetProps('shortcuts')} />
    </>
  );
}
