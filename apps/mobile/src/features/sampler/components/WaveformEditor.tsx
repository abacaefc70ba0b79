import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { selectMissingSampleIds } from '@/features/playback/selectors';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useSamplePeaks } from '@/features/samples/hooks/useSamplePeaks';
import { useAppSelector } from '@/store/hooks';
import { clampValue, type FrameRange } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  Card,
  getAdjustableProps,
  IconButton,
  LoadingView,
  useMeasuredSize,
} from '@polyrow/ui';

import { formatFrameRange, formatFrameTime } from '../format-labels';
import { HIDDEN_PLAYHEAD } from '../hooks/useAudition';
import { useWaveformGestures } from '../hooks/useWaveformGestures';
import type { SamplerView } from '../sampler-view';
import { getPeakTiles } from '../waveform/bar-geometry';
import {
  convertFrameToX,
  countFrames,
  MIN_VISIBLE_FRAMES,
  zoomViewport,
  type WaveformScale,
} from '../waveform/viewport';
import { previewDrag, type MarkerDrag, type WaveformOverlay } from '../waveform/waveform-overlay';
import { MissingSampleView } from './MissingSampleView';
import { WaveformPlot } from './WaveformPlot';
import { WaveformRuler } from './WaveformRuler';

const ZOOM_FACTOR = 3;
/** A screen reader moves a marker by this share of the visible range. */
const MARKER_STEP_FRACTION = 0.01;

function getTargetLeft(x: number, width: number): number {
  return clampValue(x - sizes.touchTarget / 2, 0, width - sizes.touchTarget);
}

interface WaveformEditorProps {
  view: SamplerView;
  overlay: WaveformOverlay;
  playheadFrame: SharedValue<number>;
  onTap: (frame: number) => void;
  onDoubleTap?: (frame: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Give it the sample's id as its key: the zoom belongs to one sample. */
export function WaveformEditor(props: WaveformEditorProps) {
  const { view, playheadFrame, onTap, onDoubleTap, style } = props;
  const { sample, zone, color } = view;
  const { applyEdit } = useProjectEditor();
  const isMissing = useAppSelector((state) => selectMissingSampleIds(state).includes(sample.id));
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const [viewport, setViewport] = useState<FrameRange>({ startFrame: 0, endFrame: sample.frames });
  const scale = { ...viewport, width };
  const tiles = getPeakTiles(scale);
  const peaks = useSamplePeaks(sample, tiles.bucketCount, tiles);

  function moveMarker({ markerIndex, frame }: MarkerDrag) {
    const marker = props.overlay.markers[markerIndex];
    if (marker) applyEdit(marker.label, (project) => marker.applyMove(project, frame));
  }

  const { gesture, drag } = useWaveformGestures({
    scale,
    frameCount: sample.frames,
    markers: props.overlay.markers,
    onViewportChange: setViewport,
    onMarkerDrop: moveMarker,
    onTap,
    onDoubleTap,
  });
  const overlay = previewDrag(props.overlay, drag);

  /** Zooms on the start of the selection while that is in view, and otherwise on the middle. */
  function zoomBy(factor: number) {
    const fraction = convertFrameToX({ ...viewport, width: 1 }, overlay.selection.startFrame);
    const anchor =
      fraction >= 0 && fraction <= 1
        ? { frame: overlay.selection.startFrame, fraction: clampValue(fraction, 0.2, 0.5) }
        : { frame: (viewport.startFrame + viewport.endFrame) / 2, fraction: 0.5 };
    setViewport(zoomViewport(viewport, factor, anchor, sample.frames));
  }

  if (isMissing || peaks.status === 'failed')
    return <MissingSampleView sample={sample} style={style} />;
  const isZoomed = countFrames(viewport) < sample.frames;
  return (
    <Card variant="inset" style={[styles.card, style]}>
      <GestureDetector gesture={gesture} touchAction="none">
        <View testID="waveform" collapsable={false} style={styles.flexible}>
          <WaveformRuler scale={scale} overlay={overlay} sampleRate={sample.rate} />
          <View testID="waveform-plot" onLayout={handleLayout} style={styles.plot}>
            {peaks.status === 'loading' ? (
              <LoadingView label="Reading the waveform" />
            ) : (
              <WaveformPlot
                peaks={peaks}
                scale={scale}
                height={height}
                gainDb={zone.gainDb}
                overlay={overlay}
                color={color}
              />
            )}
            <Playhead frame={playheadFrame} scale={scale} />
            {overlay.markers.map(
              ({ label, frame, hasHandle }, markerIndex) =>
                hasHandle && (
                  <View
                    key={label}
                    {...getAdjustableProps(
                      label,
                      `${formatFrameTime(frame, sample)} seconds`,
                      (direction) =>
                        moveMarker({
                          markerIndex,
                          frame:
                            frame +
                            direction * Math.ceil(countFrames(viewport) * MARKER_STEP_FRACTION),
                        }),
                    )}
                    style={[
                      styles.handleTarget,
                      { left: getTargetLeft(convertFrameToX(scale, frame), width) },
                    ]}
                  />
                ),
            )}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        {isZoomed && (
          <View
            style={[
              styles.scrollThumb,
              {
                left: (viewport.startFrame / sample.frames) * width,
                width: (countFrames(viewport) / sample.frames) * width,
              },
            ]}
          />
        )}
        <View style={styles.labels}>
          <AppText variant="captionStrong" isDense style={styles.title}>
            {overlay.title}
          </AppText>
          <AppText variant="rowNumber" tone="muted" isDense>
            {formatFrameRange(overlay.selection, sample)}
          </AppText>
        </View>
        <View style={styles.zoomButtons}>
          <IconButton
            icon="remove"
            label="Zoom out"
            iconSize={sizes.iconSmall}
            isDisabled={!isZoomed}
            onPress={() => zoomBy(1 / ZOOM_FACTOR)}
            onLongPress={() => zoomBy(0)}
          />
          <IconButton
            icon="add"
            label="Zoom in"
            iconSize={sizes.iconSmall}
            isDisabled={countFrames(viewport) <= MIN_VISIBLE_FRAMES}
            onPress={() => zoomBy(ZOOM_FACTOR)}
          />
        </View>
      </View>
    </Card>
  );
}

interface PlayheadProps {
  frame: SharedValue<number>;
  scale: WaveformScale;
}

function Playhead({ frame, scale }: PlayheadProps) {
  const { startFrame } = scale;
  const pointsPerFrame = scale.width / Math.max(1, countFrames(scale));
  const positionStyle = useAnimatedStyle(() => ({
    opacity: frame.get() === HIDDEN_PLAYHEAD ? 0 : 1,
    transform: [{ translateX: (frame.get() - startFrame) * pointsPerFrame }],
  }));
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  flexible: { flex: 1 },
  plot: { flex: 1, overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.primaryText,
  },
  handleTarget: {
    position: 'absolute',
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  footer: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    backgroundColor: colors.surfaceLow,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  scrollThumb: {
    position: 'absolute',
    top: 0,
    height: 2,
    minWidth: 6,
    backgroundColor: colors.foregroundSubtle,
  },
  zoomButtons: { flexDirection: 'row', marginLeft: -spacing.sm },
});
