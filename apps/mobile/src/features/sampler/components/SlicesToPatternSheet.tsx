import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getSteps } from '@polyrow/project';
import { AppText, ModalSheet, NoticeBanner, SheetButtons, type SheetProps } from '@polyrow/ui';

import { sendSlicesToPattern } from '../sampler-commands';
import { LoopLengthStepper } from './LoopLengthStepper';

interface SlicesToPatternSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  instrumentId: string;
  loopBeats: number;
  onLoopBeatsChange: (beats: number) => void;
}

export function SlicesToPatternSheet(props: SlicesToPatternSheetProps) {
  const { isOpen, onClose, instrumentId, loopBeats, onLoopBeatsChange } = props;
  const dispatch = useAppDispatch();
  const track = useAppSelector(selectCurrentTrack);
  const pattern = useAppSelector(selectCurrentPattern);

  function writeSlices() {
    onClose();
    dispatch(sendSlicesToPattern(track.id, instrumentId, loopBeats));
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title="Slices to pattern" detail={pattern.name}>
      <AppText variant="paragraph" tone="muted">
        Writes the loop over {loopBeats * pattern.rowsPerBeat} rows with its own groove, and repeats
        it to the end of the track. It then follows the project’s tempo.
      </AppText>
      <LoopLengthStepper beats={loopBeats} onChange={onLoopBeatsChange} />
      {getSteps(pattern, track.id).length > 0 && (
        <NoticeBanner
          tone="warning"
          title={`Replaces the steps of ${track.name} in this pattern`}
        />
      )}
      <SheetButtons confirmLabel="Write slices" onConfirm={writeSlices} onCancel={onClose} />
    </ModalSheet>
  );
}
