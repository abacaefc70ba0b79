import { createContext } from 'react';
import type { View } from 'react-native';

/** The hardware keyboard's position among the controls of a ParameterScrollView. */
export interface ParameterCursor {
  /** Null until an arrow key is pressed. */
  targetId: string | null;
  /** Targets are visited in the order of these calls. Returns a function that removes the target. */
  addTarget: (id: string) => () => void;
  scrollToView: (view: View) => void;
}

export const ParameterCursorContext = createContext<ParameterCursor | null>(null);
