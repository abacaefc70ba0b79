import { createContext, type ReactNode } from 'react';

interface SheetContextValue {
  title: string;
  detail: string | undefined;
  footer: ReactNode;
  /** True once the entrance animation has ended. */
  hasOpened: boolean;
  onClose: () => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);
