import type { Capability } from './capability';
import type { LocalFile } from './files';

export interface RecordingProgress {
  durationMs: number;
  /** Input level from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface Recording extends LocalFile {
  durationMs: number;
}

/** Records one voice note at a time. The caller requests the `microphone` permission first. */
export interface AudioRecorder extends Capability {
  /** Calls `onProgress` about ten times a second. */
  start(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Returns a temporary file; `Files.keep` makes it durable. */
  stop(): Promise<Recording>;
}

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlaybackListeners {
  onProgress(progress: PlaybackProgress): void;
  /** Called once: at the end of the file, on `stop`, or when another file starts. */
  onEnd(): void;
}

/** Plays one local file at a time. Each `play` starts at position 0 and speed 1. */
export interface AudioPlayer extends Capability {
  play(uri: string, listeners: PlaybackListeners): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  stop(): Promise<void>;
}
