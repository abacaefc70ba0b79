import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';

export interface SceneVisibility {
  isVisible: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

const ALWAYS_VISIBLE: SceneVisibility = { isVisible: () => true, subscribe: () => () => {} };

/** Holds a subscription, because a value that changed would make React walk the whole scene. */
export const SceneVisibilityContext = createContext<SceneVisibility | null>(null);

/** False while a page covers the calling screen, or a Scene around it is hidden. */
export function useIsScreenVisible(): boolean {
  const { subscribe, isVisible } = use(SceneVisibilityContext) ?? ALWAYS_VISIBLE;
  const isSceneVisible = useSyncExternalStore(subscribe, isVisible);
  return useIsFocused() && isSceneVisible;
}
