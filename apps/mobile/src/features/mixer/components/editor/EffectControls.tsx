import { StyleSheet, View } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { selectTracks } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { EFFECT_CATALOG, getEffectParameterPath, setEffectSidechain } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { Select, useLayoutClass } from '@polyrow/ui';

import { selectChain } from '../../channels';
import { editChannel } from '../../effect-commands';
import { useKnobSize } from '../../hooks/useKnobSize';
import { ChoiceField, fieldStyles } from './ChoiceField';
import type { EffectProps } from './effect-props';

/** A tempo division replaces these parameters. */
const SYNCED_PARAMETER_IDS = ['time', 'rate', 'density'];
const MAX_COLUMN_COUNTS = { compact: 5, short: 5, wide: 9 };
const OWN_INPUT = { value: '', label: 'This channel', detail: 'No sidechain' };

function SidechainSelect({ channel, slotId }: EffectProps) {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const sourceId = useAppSelector(
    (state) => selectChain(state, channel).find(({ id }) => id === slotId)?.sidechainTrackId,
  );
  const sources = tracks
    .filter(({ id }) => channel.kind !== 'track' || id !== channel.trackId)
    .map(({ id, name }) => ({ value: id, label: name }));

  function changeSource(trackId: string) {
    const source = trackId === OWN_INPUT.value ? null : trackId;
    dispatch(
      editChannel('Sidechain', channel, (project) =>
        setEffectSidechain(project, { channel, slotId }, source),
      ),
    );
  }

  return (
    <Select
      label="Sidechain"
      options={[OWN_INPUT, ...sources]}
      value={sourceId ?? OWN_INPUT.value}
      onChange={changeSource}
      style={fieldStyles.field}
    />
  );
}

/** The parameters that have options, and the sidechain. */
export function EffectChoices(props: EffectProps) {
  const { trackId, slotId, type } = props;
  const { parameters, acceptsSidechain } = EFFECT_CATALOG[type];
  const choices = parameters.filter(({ options }) => options !== undefined);
  if (choices.length === 0 && !acceptsSidechain) return null;
  return (
    <View style={styles.fields}>
      {choices.map(({ id }) => (
        <ChoiceField key={id} trackId={trackId} path={getEffectParameterPath(slotId, id)} />
      ))}
      {acceptsSidechain && <SidechainSelect {...props} />}
    </View>
  );
}

export function EffectKnobs({ trackId, slotId, type, params, color }: EffectProps) {
  const layoutClass = useLayoutClass();
  const size = useKnobSize();
  const isSynced = (params.sync ?? 0) > 0;
  const knobs = EFFECT_CATALOG[type].parameters.filter(
    ({ id, options }) => options === undefined && !(isSynced && SYNCED_PARAMETER_IDS.includes(id)),
  );
  const rowCount = Math.ceil(knobs.length / MAX_COLUMN_COUNTS[layoutClass]);
  return (
    <KnobGrid
      columnCount={Math.ceil(knobs.length / rowCount)}
      style={layoutClass === 'short' && styles.growing}
    >
      {knobs.map(({ id }) => (
        <ParameterKnob
          key={id}
          trackId={trackId}
          path={getEffectParameterPath(slotId, id)}
          color={color}
          size={size}
        />
      ))}
    </KnobGrid>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  growing: { flexGrow: 1 },
});
