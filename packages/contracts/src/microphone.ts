import type { StereoPeak } from './playback-status';

export type MicrophonePermission = 'undetermined' | 'granted' | 'denied';
export type InputKind = 'microphone' | 'interface';
export type RecordingOutcome = 'complete' | 'storageFull' | 'interrupted';
export type PeakListener = (peaks: StereoPeak) => void;

/** An open input. It reports levels until it is closed, and records at most one file. */
export interface InputSession {
  /** Written for the user. */
  inputName: string;
  channelCount: 1 | 2;
  /**
   * Streams lossless audio to a WAV file, whose header may need repairWav afterwards. Resolves after
   * stopRecording, or when the disk is full or the system takes the input away.
   */
  recordFile(path: string): Promise<RecordingOutcome>;
  stopRecording(): void;
  /** Releases the input and restores the engine's audio session. */
  close(): Promise<void>;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system's prompt, unless the user has answered it. */
  requestPermission(): Promise<MicrophonePermission>;
  /** Rejects with the code "inputUnavailable" when no input of that kind is connected. */
  openInput(kind: InputKind, onPeaks: PeakListener): Promise<InputSession>;
  /** Moves the audio of a recordFile call that an earlier launch left elsewhere to its path. */
  recoverRecording(path: string): Promise<void>;
}
