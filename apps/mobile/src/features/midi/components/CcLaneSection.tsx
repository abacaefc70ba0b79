import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  addCcLane,
  CC_LANE_LIMIT_HINT,
  getPlayedCcPoints,
  getTrackLengthRows,
  LIMITS,
  setCcLaneController,
  type CcLane,
} from '@polyrow/project';
import { colors, getTrackColor, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  BreakpointPreview,
  Icon,
  LabelButton,
  ListCard,
  PressableBase,
  SectionLabel,
  useLayoutClass,
} from '@polyrow/ui';

import { formatController, getControllerName } from '../controllers';
import { CcLaneEditor } from './CcLaneEditor';
import { ControllerSheet } from './ControllerSheet';

/** The selected track's control lanes. One at a time opens into its editor. */
export function CcLaneSection() {
  const { applyEdit } = useProjectEditor();
  const track = useAppSelector(selectCurrentTrack);
  const patternId = useAppSelector((state) => selectCurrentPattern(state).id);
  // A tablet has room for an editor from the start.
  const initialCc = useLayoutClass() === 'wide' ? track.ccLanes[0]?.cc : undefined;
  const [openCc, setOpenCc] = useState(initialCc ?? null);
  const [openSheet, setOpenSheet] = useState<'add' | 'change' | null>(null);
  const isFull = track.ccLanes.length >= LIMITS.ccLaneCount;
  const changedCc = openSheet === 'change' ? openCc : null;

  function chooseController(cc: number) {
    const isApplied =
      changedCc === null
        ? applyEdit('Add control lane', (project) => addCcLane(project, track.id, cc))
        : applyEdit('Change controller', (project) =>
            setCcLaneController(project, track.id, changedCc, cc),
          );
    if (isApplied) setOpenCc(cc);
  }

  return (
    <>
      <SectionLabel
        title={`${track.name} control lanes`}
        detail={`${track.ccLanes.length} of ${LIMITS.ccLaneCount}`}
      />
      <ListCard>
        {track.ccLanes.map((lane) => (
          <View key={lane.cc}>
            <LaneRow
              lane={lane}
              isOpen={lane.cc === openCc}
              onPress={() => setOpenCc(lane.cc === openCc ? null : lane.cc)}
              onChangeController={() => setOpenSheet('change')}
            />
            {lane.cc === openCc && <CcLaneEditor key={`${track.id}/${patternId}`} lane={lane} />}
          </View>
        ))}
        <View>
          {track.ccLanes.length === 0 && (
            <AppText variant="detail" tone="muted" style={[styles.hint, styles.emptyHint]}>
              A lane turns a knob on your device as the pattern plays.
            </AppText>
          )}
          <LabelButton
            label="Add lane"
            icon="add"
            variant="plain"
            isDisabled={isFull}
            onPress={() => setOpenSheet('add')}
          />
          {isFull && (
            <AppText variant="caption" tone="muted" style={[styles.hint, styles.limitHint]}>
              {CC_LANE_LIMIT_HINT}
            </AppText>
          )}
        </View>
      </ListCard>
      <ControllerSheet
        isOpen={openSheet !== null}
        onClose={() => setOpenSheet(null)}
        title={changedCc === null ? 'Add a control lane' : 'Controller'}
        value={changedCc}
        onChange={chooseController}
      />
    </>
  );
}

interface LaneRowProps {
  lane: CcLane;
  isOpen: boolean;
  onPress: () => void;
  onChangeController: () => void;
}

function LaneRow({ lane, isOpen, onPress, onChangeController }: LaneRowProps) {
  const track = useAppSelector(selectCurrentTrack);
  const pattern = useAppSelector(selectCurrentPattern);
  const color = getTrackColor(track.colorIndex);
  const rowCount = getTrackLengthRows(pattern, track);
  const points = getPlayedCcPoints(pattern, track.id, lane)
    .filter(({ row }) => row < rowCount)
    .map(({ row, value }) => ({ x: row, y: value / LIMITS.maxMidiValue }));

  return (
    <View style={styles.header}>
      <PressableBase
        role="button"
        aria-label={`${formatController(lane.cc)}, ${getControllerName(lane.cc)}`}
        aria-expanded={isOpen}
        hasPressScale={false}
        onPress={onPress}
        style={styles.row}
      >
        <AppText variant="fieldStrong" color={color} isDense>
          {formatController(lane.cc)}
        </AppText>
        <AppText variant="labelMedium" isDense style={styles.name}>
          {getControllerName(lane.cc)}
        </AppText>
        {!isOpen && (
          <BreakpointPreview points={points} xMax={rowCount} color={color} style={styles.preview} />
        )}
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={16}
          color={colors.foregroundSubtle}
        />
      </PressableBase>
      {isOpen && (
        <LabelButton
          label="Change CC"
          variant="plain"
          onPress={onChangeController}
          style={styles.changeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
  changeButton: { marginRight: spacing.sm },
  preview: { width: '40%' },
  hint: { paddingHorizontal: spacing.lg, textAlign: 'center' },
  emptyHint: { paddingTop: spacing.md },
  limitHint: { paddingBottom: spacing.md },
});
