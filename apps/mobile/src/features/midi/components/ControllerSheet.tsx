import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { ModalSheet, SectionLabel, useLayoutClass, type SheetProps } from '@polyrow/ui';

import { getControllerName, NAMED_CONTROLLERS, OTHER_CONTROLLERS } from '../controllers';
import { NumberGrid } from './NumberGrid';

interface ControllerSheetProps extends SheetProps {
  value: number | null;
  /** Runs after onClose. */
  onChange: (cc: number) => void;
}

/** Offers the controllers that have no lane on the selected track. */
export function ControllerSheet({ value, onChange, ...sheetProps }: ControllerSheetProps) {
  const lanes = useAppSelector((state) => selectCurrentTrack(state).ccLanes);
  const isCompact = useLayoutClass() === 'compact';
  const createCell = (cc: number) => ({
    value: cc,
    isDisabled: cc !== value && lanes.some((lane) => lane.cc === cc),
  });

  function selectController(cc: number) {
    sheetProps.onClose();
    onChange(cc);
  }

  return (
    <ModalSheet {...sheetProps}>
      <NumberGrid
        label="CC"
        cells={NAMED_CONTROLLERS.map((cc) => ({
          ...createCell(cc),
          caption: getControllerName(cc),
        }))}
        columnCount={4}
        value={value}
        onChange={selectController}
      />
      <SectionLabel title="Other controllers" />
      <NumberGrid
        label="CC"
        cells={OTHER_CONTROLLERS.map(createCell)}
        columnCount={isCompact ? 6 : 10}
        value={value}
        onChange={selectController}
      />
    </ModalSheet>
  );
}
