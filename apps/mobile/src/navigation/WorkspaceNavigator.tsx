import { createNativeStackNavigator } from '@react-navigation/native-stack';

import TrackSettingsScreen from '@/features/tracks/screens/TrackSettingsScreen';
import { WorkspaceShell } from '@/features/workspace/components/WorkspaceShell';
import TabsScreen from '@/features/workspace/screens/TabsScreen';

import { STACK_OPTIONS, type WorkspaceRoutes } from './routes';
import { wrapInErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<WorkspaceRoutes>();

// A swipe back would compete with the horizontal drags of sliders, graphs and lanes.
const PAGE_OPTIONS = { ...STACK_OPTIONS, animation: 'fade', gestureEnabled: false } as const;

export function WorkspaceNavigator() {
  return (
    <Stack.Navigator
      screenOptions={PAGE_OPTIONS}
      screenLayout={wrapInErrorBoundary}
      layout={({ state, navigation, children }) => (
        <WorkspaceShell
          isPageOpen={state.index > 0}
          onOpenPage={(name) => navigation.navigate(name, undefined, { pop: true })}
        >
          {children}
        </WorkspaceShell>
      )}
    >
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="TrackSettings" component={TrackSettingsScreen} />
    </Stack.Navigator>
  );
}
