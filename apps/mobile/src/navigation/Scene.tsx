import { use, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { Provider } from 'react-redux';

import { VisiblePlaybackProvider } from '@/features/playback/provider';
import { useAppSelector, useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/types';

import { createSceneStore } from './create-scene-store';
import { SceneVisibilityContext, type SceneVisibility } from './useIsScreenVisible';

const ACTIVITY_STATES = { detached: 0, attached: 2 } as const;

/** Holds Scenes, of which exactly one is shown. */
export function SceneContainer({ children }: PropsWithChildren) {
  return (
    <ScreenContainer hasTwoStates style={styles.container}>
      {children}
    </ScreenContainer>
  );
}

interface SceneProps extends PropsWithChildren {
  /** Must not change its meaning while the scene is mounted. */
  selectIsShown: (state: RootState) => boolean;
  /** Mounts the children before they are first shown. */
  isPreloaded?: boolean;
}

/**
 * Keeps its children mounted and laid out while hidden, so that showing them again only attaches
 * their native views. It is not a navigator's screen, whose state would render the stacks above.
 */
export function Scene({ selectIsShown, isPreloaded = false, children }: SceneProps) {
  const isShown = useAppSelector(selectIsShown);
  const isNeeded = isShown || isPreloaded;
  const [isMounted, setIsMounted] = useState(isNeeded);
  if (isNeeded && !isMounted) setIsMounted(true);
  return (
    <Screen
      testID="scene"
      aria-hidden={!isShown}
      activityState={isShown ? ACTIVITY_STATES.attached : ACTIVITY_STATES.detached}
      style={StyleSheet.absoluteFill}
    >
      {isMounted && <SceneProviders selectIsShown={selectIsShown}>{children}</SceneProviders>}
    </Screen>
  );
}

/** A hidden scene follows neither the store nor playback. */
function SceneProviders({ selectIsShown, children }: SceneProps) {
  const store = useAppStore();
  const outerScene = use(SceneVisibilityContext);
  const [sceneStore] = useState(() => createSceneStore(store, selectIsShown));
  const [visibility] = useState((): SceneVisibility => ({
    isVisible: () => (outerScene?.isVisible() ?? true) && selectIsShown(store.getState()),
    // An outer scene's store does not notify when that scene is hidden.
    subscribe: (outerScene ?? store).subscribe,
  }));
  return (
    <Provider store={sceneStore}>
      <SceneVisibilityContext value={visibility}>
        <VisiblePlaybackProvider>{children}</VisiblePlaybackProvider>
      </SceneVisibilityContext>
    </Provider>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
