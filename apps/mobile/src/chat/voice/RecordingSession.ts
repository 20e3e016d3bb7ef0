import { createStore } from 'zustand';

import type { AudioRecorder, Recording } from '@/native';

export const MAX_RECORDING_MS = 5 * 60 * 1000;
/** Progress arrives every 100 ms, so stopping this early keeps the file within the limit. */
const STOP_MARGIN_MS = 300;

export interface RecordingState {
  /** `stopped` holds a finished recording until the user sends or discards it. */
  status: 'idle' | 'holding' | 'locked' | 'stopped';
  durationMs: number;
  levels: number[];
}

export interface VoiceNote {
  recording: Recording;
  levels: number[];
}

const IDLE_STATE: RecordingState = { status: 'idle', durationMs: 0, levels: [] };

/** The state of the record button. Recorder calls run in order, however fast the finger moves. */
export class RecordingSession {
  readonly store = createStore<RecordingState>(() => IDLE_STATE);
  private started: Promise<unknown> = Promise.resolve();
  private stopped: Promise<Recording> | null = null;

  constructor(private readonly recorder: AudioRecorder) {}

  get status(): RecordingState['status'] {
    return this.store.getState().status;
  }

  async start(status: 'holding' | 'locked'): Promise<void> {
    if (this.status !== 'idle') {
      return;
    }
    this.store.setState({ ...IDLE_STATE, status });
    this.stopped = null;
    const started = this.recorder.start(({ durationMs, level }) =>
      this.addProgress(durationMs, level),
    );
    this.started = started.catch(() => this.store.setState(IDLE_STATE));
    await started;
  }

  lock(): void {
    if (this.status === 'holding') {
      this.store.setState({ status: 'locked' });
    }
  }

  /** Stops the microphone and keeps the audio. */
  stop(): void {
    if (this.status === 'holding' || this.status === 'locked') {
      this.store.setState({ status: 'stopped' });
      this.stopped = this.started.then(() => this.recorder.stop());
      // `finish` reports the failure.
      this.stopped.catch(() => undefined);
    }
  }

  /** Returns the voice note, or null when nothing is being recorded. */
  async finish(): Promise<VoiceNote | null> {
    this.stop();
    const { stopped } = this;
    const { levels } = this.store.getState();
    this.stopped = null;
    this.store.setState(IDLE_STATE);
    return stopped && { recording: await stopped, levels };
  }

  private addProgress(durationMs: number, level: number): void {
    if (this.status !== 'holding' && this.status !== 'locked') {
      return;
    }
    this.store.setState(({ levels }) => ({ durationMs, levels: [...levels, level] }));
    if (durationMs >= MAX_RECORDING_MS - STOP_MARGIN_MS) {
      this.store.setState({ durationMs: MAX_RECORDING_MS });
      this.stop();
    }
  }
}
