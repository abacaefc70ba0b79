import { AuditionKeyboard } from '@/features/synth/components/AuditionKeyboard';
import { InstrumentHeader } from '@/features/tracks/components/InstrumentHeader';
import { useAppSelector } from '@/store/hooks';
import { ScreenLayout } from '@polyrow/ui';

import { PluginEditor } from '../components/PluginEditor';
import { isPlaceholder, selectCurrentPluginEntry } from '../selectors';

/** Edits the plug-in that is the selected track's instrument. */
export default function PluginInstrumentScreen() {
  const entry = useAppSelector(selectCurrentPluginEntry);
  if (entry === undefined) return null;
  return (
    <ScreenLayout isNested header={<InstrumentHeader subtitle="Plug-in instrument" />}>
      <PluginEditor entry={entry} />
      {(entry.isBypassed || !isPlaceholder(entry)) && <AuditionKeyboard />}
    </ScreenLayout>
  );
}
