import type { ComponentType, ReactNode } from 'react';

interface BottomSheetProps {
  handleComponent: ComponentType;
  footerComponent?: ComponentType;
  children: ReactNode;
}

// The library's own mock omits the handle and the footer, which hold a sheet's title and buttons.
function BottomSheet({
  handleComponent: Handle,
  footerComponent: Footer,
  children,
}: BottomSheetProps) {
  return (
    <>
      <Handle />
      {children}
      {Footer && <Footer />}
    </>
  );
}

module.exports = {
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  default: BottomSheet,
  BottomSheetFooter: ({ children }: { children: ReactNode }) => children,
};
