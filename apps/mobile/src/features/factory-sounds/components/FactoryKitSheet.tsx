import { useAppDispatch } from '@/store/hooks';
import { ActionListSheet, type IconName, type SheetProps } from '@polyrow/ui';

import { FACTORY_KITS } from '../factory-catalog';
import { loadFactoryKit } from '../factory-commands';

const ICONS_BY_KIT_ID: Record<string, IconName> = {
  club: 'flash-outline',
  analog: 'pulse-outline',
  dusty: 'disc-outline',
  metal: 'construct-outline',
};

interface FactoryKitSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Null adds a track. */
  trackId: string | null;
}

export function FactoryKitSheet({ trackId, ...sheetProps }: FactoryKitSheetProps) {
  const dispatch = useAppDispatch();
  return (
    <ActionListSheet
      {...sheetProps}
      title="Choose a drum kit"
      actions={FACTORY_KITS.map((kit) => ({
        label: kit.name,
        detail: kit.description,
        icon: ICONS_BY_KIT_ID[kit.id],
        onPress: () => void dispatch(loadFactoryKit(trackId, kit)),
      }))}
    />
  );
}
