import { useState } from 'react';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getEffectParameterPath, getInstrumentParameterPath } from '@polyrow/project';
import { AppText, LabelButton, SearchField, SectionLabel, useLayoutClass } from '@polyrow/ui';

import { loadPluginParameters } from '../plugin-commands';
import { matchesQuery } from '../search';
import type { PluginEntry } from '../selectors';

/** A plug-in can have a thousand parameters; more knobs than this appear on request. */
const PAGE_SIZE = 24;

interface PluginControlsProps {
  entry: PluginEntry;
}

/** A knob for each of the plug-in's parameters. */
export function PluginControls({ entry }: PluginControlsProps) {
  const { plugin, channel, slot } = entry;
  const dispatch = useAppDispatch();
  const { color } = useChannel(channel);
  const columnCount = useLayoutClass() === 'wide' ? 6 : 4;
  // The lane of an effect on a return or the master goes to the selected track.
  const trackId = useAppSelector((state) =>
    channel.kind === 'track' ? channel.trackId : selectCurrentTrack(state).id,
  );
  const [query, setQuery] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { parameters } = plugin;
  if (parameters === undefined) {
    return (
      <LabelButton
        label="Show its controls"
        variant="secondary"
        isDisabled={entry.status !== 'ready'}
        onPress={() => void dispatch(loadPluginParameters(entry))}
      />
    );
  }
  if (parameters.length === 0) return null;

  const matches = parameters.filter(({ label }) => matchesQuery(label, query));
  return (
    <>
      <SectionLabel title="Controls" detail="Hold a knob to automate it" />
      {parameters.length > PAGE_SIZE && (
        <SearchField label="Search controls" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText variant="detail" tone="muted">
          No control has that name.
        </AppText>
      ) : (
        <KnobGrid columnCount={Math.min(columnCount, parameters.length)}>
          {matches.slice(0, shownCount).map(({ id }) => (
            <ParameterKnob
              key={id}
              trackId={trackId}
              path={slot ? getEffectParameterPath(slot.id, id) : getInstrumentParameterPath(id)}
              color={color}
            />
          ))}
        </KnobGrid>
      )}
      {matches.length > shownCount && (
        <LabelButton
          label={`Show more (${matches.length - shownCount})`}
          variant="secondary"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
