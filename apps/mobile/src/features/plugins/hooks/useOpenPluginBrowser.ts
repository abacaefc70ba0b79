import { useNavigation } from '@react-navigation/native';

import { trackSelected } from '@/features/selection/selection-slice';
import { useAppDispatch } from '@/store/hooks';
import type { PluginUse } from '@polyrow/project';

/** Returns a function that opens the Plug-in Browser to replace a plug-in. */
export function useOpenPluginBrowser(): (use: PluginUse) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return ({ channel, slot }) => {
    if (channel.kind === 'track') dispatch(trackSelected(channel.trackId));
    const params = slot === null ? undefined : { channel, slotId: slot.id };
    navigation.navigate('Workspace', { screen: 'PluginBrowser', params });
  };
}
