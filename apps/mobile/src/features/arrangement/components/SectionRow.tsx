import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import {
  selectIsPlaying,
  selectPendingCue,
  selectPlayingSectionId,
} from '@/features/playback/selectors';
import { selectPatterns } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatCount, type Section } from '@polyrow/project';
import {
  breakpoints,
  colors,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  withOpacity,
} from '@polyrow/theme';
import { AppText, Card, IconButton, PressableBase, useLayoutClass } from '@polyrow/ui';

import { cueSection } from '../cue-commands';
import { RowCueBar } from './RowCueBar';
import { SectionProgress } from './SectionProgress';
import { PlayingStatus, QueuedStatus } from './SectionStatus';
import { SectionSummary } from './SectionSummary';
import { SectionThumbnail } from './SectionThumbnail';

interface SectionRowProps {
  section: Section;
  sectionIndex: number;
  dragHandle: ReactNode;
  onEdit: () => void;
}

/** With large text, or beside the side column of a small phone, the name needs the whole row. */
function useIsCondensed(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useLayoutClass() === 'short' && width < breakpoints.wideWidth;
  return isNarrow || fontScale > fontScaleLimits.dense;
}

function getStateText(isPlaying: boolean, isQueued: boolean): string | undefined {
  if (isQueued) return 'Queued';
  return isPlaying ? 'Playing' : undefined;
}

export function SectionRow({ section, sectionIndex, dragHandle, onEdit }: SectionRowProps) {
  const pattern = useAppSelector((state) =>
    selectPatterns(state).find(({ id }) => id === section.patternId),
  );
  const isCondensed = useIsCondensed();
  const isPlaying = useAppSelector(
    (state) => selectIsPlaying(state) && selectPlayingSectionId(state) === section.id,
  );
  const pendingBoundary = useAppSelector((state) => {
    const cue = selectPendingCue(state);
    return cue?.kind === 'section' && cue.sectionId === section.id ? cue.boundary : null;
  });
  // The list shows a section for a moment after it has been deleted with its pattern.
  if (pattern === undefined) return null;

  return (
    <Card style={[isPlaying && styles.playingCard, pendingBoundary !== null && styles.queuedCard]}>
      <View style={styles.row}>
        <PressableBase
          role="button"
          aria-label={`Section ${sectionIndex + 1}: ${section.name}, ${formatCount(section.repeats, 'time')}`}
          aria-valuetext={getStateText(isPlaying, pendingBoundary !== null)}
          hasPressScale={false}
          onPress={onEdit}
          style={styles.summary}
        >
          <AppText variant="field" tone="subtle" isDense style={styles.number}>
            {sectionIndex + 1}
          </AppText>
          {!isCondensed && <SectionThumbnail pattern={pattern} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {section.name}
            </AppText>
            {pendingBoundary !== null ? (
              <QueuedStatus boundary={pendingBoundary} />
            ) : isPlaying ? (
              <PlayingStatus repeatCount={section.repeats} />
            ) : (
              <SectionSummary section={section} isCondensed={isCondensed} />
            )}
          </View>
          {!isCondensed && (
            <View style={styles.repeats}>
              <AppText variant="note" isDense>
                ×{section.repeats}
              </AppText>
            </View>
          )}
        </PressableBase>
        <SectionCueButton
          section={section}
          rowsPerBeat={pattern.rowsPerBeat}
          isPlaying={isPlaying}
          isQueued={pendingBoundary !== null}
        />
        {dragHandle}
      </View>
      {isPlaying && (
        <>
          <SectionProgress
            rowCount={pattern.rows}
            repeatCount={section.repeats}
            backgroundColor={colors.surfaceLow}
          />
          <RowCueBar pattern={pattern} />
        </>
      )}
    </Card>
  );
}

interface SectionCueButtonProps {
  section: Section;
  rowsPerBeat: number;
  isPlaying: boolean;
  isQueued: boolean;
}

function SectionCueButton({ section, rowsPerBeat, isPlaying, isQueued }: SectionCueButtonProps) {
  const dispatch = useAppDispatch();
  const isTransportRunning = useAppSelector(selectIsPlaying);
  const onPress = () => dispatch(cueSection(section.id));
  if (isQueued) {
    return (
      <BeatPulse rowsPerBeat={rowsPerBeat}>
        <IconButton
          icon="hourglass-outline"
          label={`Cancel the cue of ${section.name}`}
          variant="filled"
          color={colors.onPrimary}
          backgroundColor={colors.warning}
          onPress={onPress}
        />
      </BeatPulse>
    );
  }
  return (
    <IconButton
      icon={isTransportRunning && !isPlaying ? 'play-skip-forward' : 'play'}
      iconSize={16}
      label={`${isTransportRunning ? 'Cue' : 'Play from'} ${section.name}`}
      variant={isPlaying ? 'primary' : 'filled'}
      color={isPlaying ? undefined : colors.primaryText}
      onPress={onPress}
    />
  );
}

function BeatPulse({ rowsPerBeat, children }: { rowsPerBeat: number; children: ReactNode }) {
  const { status } = usePlaybackStatus();
  const isMotionReduced = useReducedMotion();
  const pulseStyle = useAnimatedStyle(() => {
    const beatPhase = (status.get().sectionRowPosition / rowsPerBeat) % 1;
    return { opacity: isMotionReduced ? 1 : 1 - 0.4 * beatPhase };
  });
  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  playingCard: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.07) },
  queuedCard: {
    borderColor: colors.warning,
    borderStyle: 'dashed',
    backgroundColor: withOpacity(colors.warning, 0.06),
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.listItem,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  number: { minWidth: 18, textAlign: 'center' },
  text: { flex: 1 },
  repeats: {
    minWidth: 40,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMedium,
  },
});
