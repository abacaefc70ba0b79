import { PREVIEW_SAMPLE_RATE } from '../rpc/protocol';

/** Absorbs timer and network jitter. */
const BUFFER_SECONDS = 0.08;
/** Past this delay, frames are dropped so that the sound catches up with the screen. */
const MAX_BUFFER_SECONDS = 0.4;

function createStereoBuffer(context: AudioContext, frames: Float32Array): AudioBuffer {
  const buffer = context.createBuffer(2, frames.length / 2, PREVIEW_SAMPLE_RATE);
  for (const channelIndex of [0, 1]) {
    const channelFrames = frames.filter((_, index) => index % 2 === channelIndex);
    buffer.copyToChannel(channelFrames, channelIndex);
  }
  return buffer;
}

/** Returns a function that queues interleaved stereo frames for gapless playback. */
export function createStreamPlayer(): (frames: Float32Array) => void {
  let context: AudioContext | undefined;
  let nextStartSeconds = 0;

  return (frames) => {
    // Sound follows a tap or a key press, so the browser allows the context to start now.
    context ??= new AudioContext({ sampleRate: PREVIEW_SAMPLE_RATE });
    const bufferedSeconds = nextStartSeconds - context.currentTime;
    if (bufferedSeconds > MAX_BUFFER_SECONDS) return;
    if (bufferedSeconds <= 0) nextStartSeconds = context.currentTime + BUFFER_SECONDS;

    const buffer = createStereoBuffer(context, frames);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start(nextStartSeconds);
    nextStartSeconds += buffer.duration;
  };
}
