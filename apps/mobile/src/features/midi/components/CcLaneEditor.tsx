import { LaneEditor, type LaneScope } from '@/features/automation/components/LaneEditor';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  defineParameter,
  getPlayedCcPoints,
  LIMITS,
  removeCcLane,
  setPatternCcPoints,
  setTrackCcPoints,
  type CcLane,
} from '@polyrow/project';

import { formatController } from '../controllers';

const CC_VALUE_PARAMETER = defineParameter('value', 'Value', [0, LIMITS.maxMidiValue], 0, 'none');

interface CcLaneEditorProps {
  lane: CcLane;
}

export function CcLaneEditor({ lane }: CcLaneEditorProps) {
  const { applyEdit, gestureProps } = useProjectEditor();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const pattern = useAppSelector(selectCurrentPattern);
  const label = `${formatController(lane.cc)} lane`;

  function changePoints(scope: LaneScope, points: CcLane['points']) {
    const setPoints = scope === 'track' ? setTrackCcPoints : setPatternCcPoints;
    const address = { trackId, patternId: pattern.id, cc: lane.cc };
    const roundedPoints = points.map(({ row, value }) => ({ row, value: Math.round(value) }));
    applyEdit(label, (project) => setPoints(project, address, roundedPoints));
  }

  return (
    <LaneEditor
      label={label}
      definition={CC_VALUE_PARAMETER}
      trackPoints={lane.points}
      playedPoints={getPlayedCcPoints(pattern, trackId, lane)}
      onChange={changePoints}
      onRemove={() =>
        applyEdit('Remove control lane', (project) => removeCcLane(project, trackId, lane.cc))
      }
      {...gestureProps}
    />
  );
}
