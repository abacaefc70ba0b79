import { useAppDispatch } from '@/store/hooks';
import { LabelButton } from '@polyrow/ui';

import { sheetOpened } from '../../tracker-slice';

export function EditToolsButton() {
  const dispatch = useAppDispatch();
  return (
    <LabelButton
      icon="color-wand-outline"
      label="Edit"
      accessibilityLabel="Edit tools"
      variant="secondary"
      onPress={() => dispatch(sheetOpened('tools'))}
    />
  );
}
