import { StyleSheet, View } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { selectTracks } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { EFFECT_CATALOG, getEffectParameterPath, setEffectSidechain } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { Select } from '@polyrow/ui';

import { selectChain } from '../../channels';
import { editChannel } from '../../effect-commands';
import { ChoiceField, fieldStyles } from './ChoiceField';
import type { EffectProps } from './effect-props';

/** A tempo division replaces these parameters. */
const SYNCED_PARAMETER_IDS = ['time', 'rate', 'density'];
const MAX_COLUMN_COUNT = 5;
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

/** The catalog's choices as fields, and its other parameters as knobs. */
export function EffectControls(props: EffectProps) {
  const { trackId, slotId, type, params, color } = props;
  const { parameters, acceptsSidechain } = EFFECT_CATALOG[type];
  const isSynced = (params.sync ?? 0) > 0;
  const choices = parameters.filter(({ options }) => options !== undefined);
  const knobs = parameters.filter(
    ({ id, options }) => options === undefined && !(isSynced && SYNCED_PARAMETER_IDS.includes(id)),
  );
  const rowCount = Math.ceil(knobs.length / MAX_COLUMN_COUNT);

  return (
    <>
      {(choices.length > 0 || acceptsSidechain) && (
        <View style={styles.fields}>
          {choices.map(({ id }) => (
            <ChoiceField key={id} trackId={trackId} path={getEffectParameterPath(slotId, id)} />
          ))}
          {acceptsSidechain && <SidechainSelect {...props} />}
        </View>
      )}
      <KnobGrid columnCount={Math.ceil(knobs.length / rowCount)}>
        {knobs.map(({ id }) => (
          <ParameterKnob
            key={id}
            trackId={trackId}
            path={getEffectParameterPath(slotId, id)}
            color={color}
          />
        ))}
      </KnobGrid>
    </>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: spacing.sm } });
