import { createContext, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface SheetContextValue {
  title: string;
  detail: string | undefined;
  footer: ReactNode;
  onFooterLayout: (event: LayoutChangeEvent) => void;
  /** True once the entrance animation has ended. */
  hasOpened: boolean;
  onClose: () => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);
