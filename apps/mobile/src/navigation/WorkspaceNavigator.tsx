import { createNativeStackNavigator } from '@react-navigation/native-stack';

import WebCaptureScreen from '@/features/crate/screens/WebCaptureScreen';
import MidiSettingsScreen from '@/features/midi/screens/MidiSettingsScreen';
import EffectEditorScreen from '@/features/mixer/screens/EffectEditorScreen';
import PluginBrowserScreen from '@/features/plugins/screens/PluginBrowserScreen';
import { RecorderProvider } from '@/features/recorder/provider';
import RecorderScreen from '@/features/recorder/screens/RecorderScreen';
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
        <RecorderProvider>
          <WorkspaceShell
            isPageOpen={state.index > 0}
            onShowPage={(name) => navigation.navigate(name, undefined, { pop: true })}
          >
            {children}
          </WorkspaceShell>
        </RecorderProvider>
      )}
    >
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="TrackSettings" component={TrackSettingsScreen} />
      <Stack.Screen name="EffectEditor" component={EffectEditorScreen} />
      <Stack.Screen name="Recorder" component={RecorderScreen} />
      <Stack.Screen name="WebCapture" component={WebCaptureScreen} />
      <Stack.Screen name="MidiSettings" component={MidiSettingsScreen} />
      <Stack.Screen name="PluginBrowser" component={PluginBrowserScreen} />
    </Stack.Navigator>
  );
}
