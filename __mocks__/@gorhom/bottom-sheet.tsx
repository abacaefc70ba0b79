import type { ComponentType, ReactNode } from 'react';

interface BottomSheetProps {
  handleComponent: ComponentType;
  children: ReactNode;
}

// The library's own mock omits the handle, which holds a sheet's title.
function BottomSheet({ handleComponent: Handle, children }: BottomSheetProps) {
  return (
    <>
      <Handle />
      {children}
    </>
  );
}

module.exports = {
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  default: BottomSheet,
};
