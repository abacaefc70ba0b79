import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useRef } from 'react';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectIsAutomationArmed } from '@/features/playback/selectors';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject, selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector, useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/types';
import {
  addAutomationLane,
  denormalizeParameterValue,
  formatParameterValue,
  getById,
  normalizeParameterValue,
  type ParameterDefinition,
} from '@polyrow/project';
import type { KnobProps } from '@polyrow/ui';

import {
  changeParameter,
  findTarget,
  getControlValue,
  type ParameterAddress,
  type RecordedRows,
} from '../parameter-commands';
import { createCurveSource, findLanePath, findPlayedCurve } from '../played-curve';

export interface ParameterControl {
  definition: ParameterDefinition;
  /** In the parameter's unit. */
  value: number;
  /** Takes the parameter's unit. gestureId joins changes to several parameters in one undo step. */
  setValue: (value: number, gestureId?: string) => void;
  /** Normalized props for a Knob, Slider or fader. */
  controlProps: Required<
    Pick<
      KnobProps,
      | 'label'
      | 'value'
      | 'valueText'
      | 'defaultValue'
      | 'accessibilityStep'
      | 'onChange'
      | 'onChangeStart'
      | 'onChangeEnd'
      | 'onLongPress'
      | 'longPressLabel'
    >
  > &
    Pick<KnobProps, 'valueSource'>;
  /** Whether the parameter or its macro has a lane. */
  isAutomated: boolean;
}

const CONTINUOUS_STEP = 0.05;

function selectControlState(state: RootState, address: ParameterAddress) {
  const project = selectProject(state);
  const target = findTarget(project, address);
  if (target === null) return null;
  const track = getById(project.tracks, address.trackId);
  const lanePath = findLanePath(track, address.path);
  const { isPlaying, playingPatternId } = state.playback;
  const pattern =
    isPlaying && lanePath !== undefined
      ? project.patterns.find(({ id }) => id === playingPatternId)
      : undefined;
  return {
    definition: target.definition,
    value: getControlValue(track, target),
    lanePath,
    curve: pattern ? findPlayedCurve(pattern, track, target) : null,
  };
}

/** The rows after previousRow up to row. After the track has looped, they start at 0. */
function listPassedRows(previousRow: number | null, row: number): number[] {
  const firstRow =
    previousRow === null || previousRow === row ? row : previousRow < row ? previousRow + 1 : 0;
  return Array.from({ length: row - firstRow + 1 }, (_, index) => firstRow + index);
}

/** Binds a parameter to undo, macros and automation. Null when the parameter does not exist. */
export function useParameterControl(trackId: string, path: string): ParameterControl | null {
  const store = useAppStore();
  const navigation = useNavigation();
  const { audioEngine } = useServices();
  const { status, getCurrentStatus } = usePlaybackStatus();
  const { applyEdit, gestureProps, getGestureId } = useProjectEditor();
  const lastRecordedRow = useRef<number>(null);
  const controlState = useAppSelector(
    (state) => selectControlState(state, { trackId, path }),
    dequal,
  );
  if (controlState === null) return null;
  const { definition, value, lanePath, curve } = controlState;

  function takeRecordedRows(): RecordedRows | undefined {
    const state = store.getState();
    const { isPlaying, isCountingIn, patternId, trackRows } = getCurrentStatus();
    const row = trackRows[selectTracks(state).findIndex((track) => track.id === trackId)];
    if (
      !selectIsAutomationArmed(state) ||
      !isPlaying ||
      isCountingIn ||
      patternId === null ||
      row === undefined
    )
      return undefined;
    const rows = listPassedRows(lastRecordedRow.current, row);
    lastRecordedRow.current = getGestureId() === undefined ? null : row;
    return { patternId, rows };
  }

  function setValue(nextValue: number, gestureId = getGestureId()) {
    store.dispatch(changeParameter({ trackId, path }, nextValue, gestureId, takeRecordedRows()));
  }

  function showLane() {
    const paramPath = lanePath ?? path;
    if (
      !applyEdit('Add automation lane', (project) => addAutomationLane(project, trackId, paramPath))
    )
      return;
    store.dispatch(trackSelected(trackId));
    navigation.navigate('TrackSettings', { paramPath });
  }

  return {
    definition,
    value,
    setValue,
    isAutomated: lanePath !== undefined,
    controlProps: {
      label: definition.label,
      value: normalizeParameterValue(definition, value),
      valueText: formatParameterValue(definition, value),
      defaultValue: normalizeParameterValue(definition, definition.defaultValue),
      accessibilityStep:
        definition.curve === 'stepped' ? 1 / (definition.max - definition.min) : CONTINUOUS_STEP,
      onChange: (position) => setValue(denormalizeParameterValue(definition, position)),
      onChangeStart: () => {
        gestureProps.onChangeStart();
        audioEngine.setParameterHeld(trackId, path, true);
      },
      onChangeEnd: () => {
        gestureProps.onChangeEnd();
        lastRecordedRow.current = null;
        audioEngine.setParameterHeld(trackId, path, false);
      },
      onLongPress: showLane,
      longPressLabel: 'Automate',
      valueSource: curve ? createCurveSource(curve, definition, status) : undefined,
    },
  };
}
