import { createNativeStackNavigator } from '@react-navigation/native-stack';

import ProjectBrowserScreen from '@/features/library/screens/ProjectBrowserScreen';
import LicensesScreen from '@/features/settings/screens/LicensesScreen';
import SettingsScreen from '@/features/settings/screens/SettingsScreen';
import { useAppSelector } from '@/store/hooks';

import { STACK_OPTIONS, type RootRoutes } from './routes';
import { wrapInErrorBoundary } from './ScreenErrorBoundary';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const projectId = useAppSelector((state) => state.project.current?.id);
  // A route is removed when its navigationKey changes, so no page outlives its project.
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={wrapInErrorBoundary}>
      {projectId === undefined ? (
        <Stack.Screen
          name="ProjectBrowser"
          component={ProjectBrowserScreen}
          options={{ animationTypeForReplace: 'pop' }}
        />
      ) : (
        <Stack.Screen name="Workspace" component={WorkspaceNavigator} navigationKey={projectId} />
      )}
      <Stack.Group navigationKey={projectId ?? 'browser'}>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
