import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { ChannelRef } from '@polyrow/project';
import { colors } from '@polyrow/theme';

export type RootRoutes = {
  ProjectBrowser: undefined;
  Settings: undefined;
  Licenses: undefined;
  Workspace: NavigatorScreenParams<WorkspaceRoutes> | undefined;
};

/** The pages of an open project, shown between its transport and its tab bar. */
export type WorkspaceRoutes = {
  Tabs: undefined;
  /** Shows the selected track. paramPath selects one of its automation lanes. */
  TrackSettings: { paramPath: string } | undefined;
  EffectEditor: { channel: ChannelRef; slotId: string };
  /** With a trackId, the recording is also loaded into that track. */
  Recorder: { trackId: string } | undefined;
  WebCapture: undefined;
  MidiSettings: undefined;
  /** Offers effects for channel, replacing slotId if given; or else the selected track's instrument. */
  PluginBrowser: { channel: ChannelRef; slotId?: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes, WorkspaceRoutes {}
  }
}

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
