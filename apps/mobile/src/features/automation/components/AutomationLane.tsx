import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  getPlayedPoints,
  removeAutomationLane,
  setPatternLanePoints,
  setTrackLanePoints,
  type AutoLane,
  type AutomationPoint,
  type ParameterDefinition,
} from '@polyrow/project';

import { LaneEditor, type LaneScope } from './LaneEditor';

interface AutomationLaneProps {
  lane: AutoLane;
  definition: ParameterDefinition;
}

/** Edits one lane of the selected track in the selected pattern. */
export function AutomationLane({ lane, definition }: AutomationLaneProps) {
  const { applyEdit, gestureProps } = useProjectEditor();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const pattern = useAppSelector(selectCurrentPattern);
  const { paramPath } = lane;
  const label = `${definition.label} automation`;

  function changePoints(scope: LaneScope, points: AutomationPoint[]) {
    const setPoints = scope === 'track' ? setTrackLanePoints : setPatternLanePoints;
    applyEdit(label, (project) =>
      setPoints(project, { trackId, patternId: pattern.id, paramPath }, points),
    );
  }

  return (
    <LaneEditor
      {...gestureProps}
      label={label}
      definition={definition}
      trackPoints={lane.points}
      playedPoints={getPlayedPoints(pattern, trackId, lane)}
      onChange={changePoints}
      onRemove={() =>
        applyEdit('Remove automation lane', (project) =>
          removeAutomationLane(project, trackId, paramPath),
        )
      }
    />
  );
}
