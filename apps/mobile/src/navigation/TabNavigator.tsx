import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { colors } from '@polyrow/theme';

const ACTIVITY_STATES = { detached: 0, attached: 2 } as const;

interface TabNavigatorProps {
  selectedName: string;
  children: ReactNode;
}

/**
 * Shows the screen that selectedName names. The others stay mounted and laid out, with their
 * native views detached. Unlike React Navigation's bottom tabs, it is controlled and has no bar.
 */
function TabNavigator({ selectedName, children }: TabNavigatorProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    initialRouteName: selectedName,
    backBehavior: 'none',
  });
  const focusedName = state.routes[state.index]?.name;
  useLayoutEffect(() => {
    if (focusedName !== selectedName) navigation.dispatch(TabActions.jumpTo(selectedName));
  }, [focusedName, navigation, selectedName]);

  return (
    <NavigationContent>
      <ScreenContainer hasTwoStates style={styles.container}>
        {state.routes.map(({ key, name }) => (
          <Screen
            key={key}
            testID="tab-scene"
            aria-hidden={name !== selectedName}
            activityState={ACTIVITY_STATES[name === selectedName ? 'attached' : 'detached']}
            style={styles.scene}
          >
            {descriptors[key]?.render()}
          </Screen>
        ))}
      </ScreenContainer>
    </NavigationContent>
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({
  container: { flex: 1 },
  scene: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
});
