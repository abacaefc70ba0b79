import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RenameSheet } from '@/features/project/components/RenameSheet';
import { spacing } from '@polyrow/theme';
import { LabelButton } from '@polyrow/ui';

interface TableFooterProps {
  name: string;
  onRename: (name: string) => void;
  onDelete: () => void;
}

export function TableFooter({ name, onRename, onDelete }: TableFooterProps) {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View style={styles.row}>
      <LabelButton
        label="Rename"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => setIsRenaming(true)}
        style={styles.button}
      />
      <LabelButton
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={onDelete}
        style={styles.button}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename"
        name={name}
        onRename={onRename}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
