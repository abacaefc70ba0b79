import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { usePlaybackStatus } from '@/features/playback/provider';
import { MuteSoloToggles } from '@/features/tracks/components/MuteSoloToggles';
import { getMixerParameterPath, LIMITS, MIXER_PARAMETERS, type Track } from '@polyrow/project';
import {
  colors,
  getTrackColor,
  radii,
  sizes,
  spacing,
  textStyles,
  withOpacity,
} from '@polyrow/theme';
import { AppText, LevelMeter, PressableBase, SourceText, VerticalFader } from '@polyrow/ui';

import { getEffectName } from '../../effect-labels';
import { convertSourceToFader, formatVolume, getFaderProps } from '../../fader-law';

export const STRIP_WIDTHS = { min: 46, minFull: 54, max: 88 };
export const KNOB_PARAMETER_IDS = ['pan', 'sendA', 'sendB'] as const;
const SILENT_PEAK = [0, 0];

/** `minimal` shows only the fader and switches, `regular` the sends too, `full` knobs and effects. */
export type StripDetail = 'minimal' | 'regular' | 'full';

function SendBar({ letter, level, color }: { letter: string; level: number; color: string }) {
  return (
    <View style={styles.send}>
      <AppText variant="rowNumber" tone="subtle" isDense>
        {letter}
      </AppText>
      <View style={styles.sendTrack}>
        <View style={[styles.sendFill, { width: `${100 * level}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

function EffectNames({ track }: { track: Track }) {
  return (
    <View style={styles.effects}>
      {track.fx.map((slot) => (
        <AppText
          key={slot.id}
          variant="small"
          tone={slot.bypass ? 'subtle' : 'default'}
          isDense
          // The box has a fixed height, and the channel's panel repeats the names in scaled text.
          maxFontSizeMultiplier={1}
          style={[styles.centered, slot.bypass && styles.bypassed]}
        >
          {getEffectName(slot, 'shortName')}
        </AppText>
      ))}
    </View>
  );
}

interface TrackFaderProps {
  track: Track;
  trackIndex: number;
  color: string;
  isSilent: boolean;
  onSelect: () => void;
}

function TrackFader({ track, trackIndex, color, isSilent, onSelect }: TrackFaderProps) {
  const { status } = usePlaybackStatus();
  const peaks = useDerivedValue<readonly number[]>(
    () => status.get().trackPeaks[trackIndex] ?? SILENT_PEAK,
  );
  const control = useParameterControl(track.id, getMixerParameterPath('volumeDb'));
  if (control === null) return null;
  const { controlProps, value, setValue, isAutomated } = control;
  const faderProps = getFaderProps(value, (volumeDb) => setValue(volumeDb));
  const valueSource = controlProps.valueSource && convertSourceToFader(controlProps.valueSource);
  const volumeText = formatVolume(value);

  return (
    <VerticalFader
      {...controlProps}
      {...faderProps}
      label={`${track.name} volume`}
      valueText={faderProps.valueText + (isAutomated ? ', automated' : '')}
      valueSource={valueSource}
      onChangeStart={() => {
        onSelect();
        controlProps.onChangeStart();
      }}
      isMuted={isSilent}
      meter={<LevelMeter peaks={peaks} color={getTrackColor(track.colorIndex)} />}
      renderReadout={(dragValue) => (
        <AppText
          aria-hidden
          variant={isAutomated ? 'rowNumberStrong' : 'rowNumber'}
          color={isAutomated ? color : undefined}
          isDense
          style={styles.centered}
        >
          {valueSource ? (
            <SourceText source={valueSource} dragValue={dragValue} valueText={volumeText} />
          ) : (
            volumeText
          )}
        </AppText>
      )}
      style={styles.fader}
    />
  );
}

interface ChannelStripProps {
  track: Track;
  trackIndex: number;
  width: number;
  detail: StripDetail;
  isSelected: boolean;
  /** Muted, or silenced by another track's solo. */
  isSilent: boolean;
  onSelect: (trackId: string) => void;
}

// Memoized by hand: the row creates every strip anew, and a fader move must render only its own.
export const ChannelStrip = memo(function ChannelStrip(props: ChannelStripProps) {
  const { track, trackIndex, width, detail, isSelected, isSilent, onSelect } = props;
  const color = isSilent ? colors.foregroundSubtle : getTrackColor(track.colorIndex);
  const selectTrack = () => onSelect(track.id);

  return (
    <View
      style={[
        styles.strip,
        { width },
        isSelected && { borderColor: color, backgroundColor: withOpacity(color, 0.14) },
      ]}
    >
      <PressableBase
        aria-label={`${track.name} channel`}
        aria-selected={isSelected}
        haptic="selection"
        hasPressScale={false}
        onPress={selectTrack}
        style={styles.header}
      >
        <View style={[styles.colorBar, { backgroundColor: color }]} />
        <AppText variant="smallStrong" color={color} isDense style={styles.centered}>
          {track.name}
        </AppText>
        {detail === 'regular' && (
          <View>
            <SendBar letter="A" level={track.sendA} color={color} />
            <SendBar letter="B" level={track.sendB} color={color} />
          </View>
        )}
        {detail === 'full' && <EffectNames track={track} />}
      </PressableBase>
      {detail === 'full' &&
        KNOB_PARAMETER_IDS.map((parameterId) => (
          <ParameterKnob
            key={parameterId}
            trackId={track.id}
            path={getMixerParameterPath(parameterId)}
            accessibilityLabel={`${track.name} ${MIXER_PARAMETERS[parameterId].label}`}
            color={color}
            size={34}
            style={styles.knob}
          />
        ))}
      <TrackFader
        track={track}
        trackIndex={trackIndex}
        color={color}
        isSilent={isSilent}
        onSelect={selectTrack}
      />
      <MuteSoloToggles track={track} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceLow,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  header: { minHeight: sizes.touchTarget, gap: 6, paddingBottom: spacing.sm },
  colorBar: { height: 2 },
  centered: { textAlign: 'center' },
  send: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: 5 },
  sendTrack: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  sendFill: { height: 4, borderRadius: radii.pill },
  effects: {
    height: LIMITS.effectCount * textStyles.small.lineHeight + spacing.sm,
    marginHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.cell,
    backgroundColor: colors.backgroundInset,
  },
  bypassed: { textDecorationLine: 'line-through' },
  knob: { marginBottom: spacing.sm },
  fader: { marginBottom: spacing.xs },
});
