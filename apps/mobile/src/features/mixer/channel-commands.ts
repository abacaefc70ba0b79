import {
  changeParameter,
  findTarget,
  getControlValue,
} from '@/features/parameters/parameter-commands';
import { stepParameterValue } from '@/features/parameters/step-parameter';
import { selectProject } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import {
  constrainParameterValue,
  getById,
  getChannel,
  getMixerParameterPath,
  MIXER_PARAMETERS,
  type ChannelRef,
} from '@polyrow/project';

import { describeBus } from './channels';
import { editChannel } from './effect-commands';

type TrackField = keyof typeof MIXER_PARAMETERS;

// A held key repeats, so each gestureId below joins a control's consecutive steps into one undo step.

function changeTrackField(
  trackId: string,
  field: TrackField,
  getNextValue: (value: number) => number,
): AppThunk {
  return (dispatch, getState) => {
    const project = selectProject(getState());
    const address = { trackId, path: getMixerParameterPath(field) };
    const target = findTarget(project, address);
    if (target === null) return;
    const value = getControlValue(getById(project.tracks, trackId), target);
    dispatch(changeParameter(address, getNextValue(value), `step-${trackId}-${field}`));
  };
}

export function stepVolume(channel: ChannelRef, changeDb: number): AppThunk {
  const addChange = (volumeDb: number) =>
    constrainParameterValue(MIXER_PARAMETERS.volumeDb, volumeDb + changeDb);
  if (channel.kind === 'track') return changeTrackField(channel.trackId, 'volumeDb', addChange);
  const label = `${describeBus(channel).name} volume`;
  return editChannel(
    label,
    channel,
    (project) => {
      const bus = getChannel(project, channel);
      bus.volumeDb = addChange(bus.volumeDb);
    },
    `step-${label}`,
  );
}

/** A bus has neither pan nor sends. */
export function stepKnob(
  channel: ChannelRef,
  field: Exclude<TrackField, 'volumeDb'>,
  stepCount: number,
): AppThunk {
  return (dispatch) => {
    if (channel.kind !== 'track') return;
    dispatch(
      changeTrackField(channel.trackId, field, (value) =>
        stepParameterValue(MIXER_PARAMETERS[field], value, stepCount),
      ),
    );
  };
}
