import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { noticeRaised } from '@/features/notices/notice-actions';
import { selectProject, selectTracks } from '@/features/project/selectors';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { BounceRequest } from '@polyrow/contracts';
import {
  formatCount,
  getRowSeconds,
  getTrackLengthRows,
  LIMITS,
  TRACK_LIMIT_HINT,
} from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import {
  ListCard,
  ListItem,
  ModalSheet,
  SegmentedControl,
  SheetButtons,
  useLayoutClass,
  type SheetProps,
} from '@polyrow/ui';

import { applyBounce, type BounceDestination } from '../bounce-commands';
import { useBouncePreview } from '../hooks/useBouncePreview';
import { BouncePreviewCard } from './BouncePreviewCard';

const TAIL_OPTIONS = [
  { value: 'wrap', label: 'Wrap tail into the start' },
  { value: 'cut', label: 'Cut tail' },
] as const;

/** Bounces the selected track in the selected pattern. */
export function BounceSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return isOpen ? <OpenBounceSheet onClose={onClose} /> : null;
}

function OpenBounceSheet({ onClose }: Pick<SheetProps, 'onClose'>) {
  const dispatch = useAppDispatch();
  const track = useAppSelector(selectCurrentTrack);
  const pattern = useAppSelector(selectCurrentPattern);
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const trackCount = useAppSelector((state) => selectTracks(state).length);
  const isShort = useLayoutClass() === 'short';
  const canAdd = trackCount < LIMITS.trackCount;
  const [destination, setDestination] = useState<BounceDestination>(canAdd ? 'add' : 'replace');
  const [tail, setTail] = useState<BounceRequest['tail']>('wrap');
  const [isApplying, setIsApplying] = useState(false);
  const preview = useBouncePreview({ trackId: track.id, patternId: pattern.id, tail });

  const rowCount = getTrackLengthRows(pattern, track);
  const seconds = rowCount * getRowSeconds(bpm, pattern.rowsPerBeat);

  async function confirmBounce() {
    if (preview.status === 'failed')
      dispatch(noticeRaised({ tone: 'error', title: 'Could not bounce', detail: preview.message }));
    if (preview.status !== 'ready') return;
    setIsApplying(true);
    if (await dispatch(applyBounce(preview.rendered, destination))) onClose();
    setIsApplying(false);
  }

  return (
    <ModalSheet
      isOpen
      isPersistent={isApplying}
      onClose={onClose}
      title="Bounce in place"
      maxWidth={isShort ? sizes.contentMaxWidth : undefined}
      detail={`${formatCount(rowCount, 'row')} · ${seconds.toFixed(2)} s`}
      footer={
        <SheetButtons
          confirmLabel="Bounce"
          confirmIcon="flash"
          isBusy={isApplying || preview.status === 'rendering'}
          onConfirm={confirmBounce}
          onCancel={onClose}
        />
      }
    >
      <View style={isShort ? styles.row : styles.stack}>
        <View style={[styles.stack, isShort && styles.column]}>
          <BouncePreviewCard preview={preview} />
          <SegmentedControl label="Tail" options={TAIL_OPTIONS} value={tail} onChange={setTail} />
        </View>
        <ListCard role="radiogroup" style={isShort && styles.column}>
          <ListItem
            title="Add a new track"
            subtitle={
              canAdd
                ? `Becomes track ${trackCount + 1}. ${track.name} stays as it is.`
                : TRACK_LIMIT_HINT
            }
            isChecked={destination === 'add'}
            isDisabled={!canAdd}
            onPress={() => setDestination('add')}
          />
          <ListItem
            title={`Replace ${track.name}`}
            subtitle="The sample takes over in this pattern."
            isChecked={destination === 'replace'}
            onPress={() => setDestination('replace')}
          />
        </ListCard>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stack: { gap: spacing.sm },
  column: { flex: 1 },
});
