import { createSound, type AudioSet } from 'react-native-nitro-sound';

import { i18n } from '@/i18n';

import type { AudioPlayer, AudioRecorder, PlaybackListeners } from '../audio';
import {
  createFilePath,
  describeFile,
  getParentDirectory,
  removePath,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;
// Mono AAC in MPEG-4 at 64 kbit/s on both platforms: 2.4 MB for five minutes.
const RECORDING_SETTINGS: AudioSet = { AudioQuality: 'low' };

/**
 * The library runs each call on a thread pool, and iOS takes up to a second to start recording, so
 * a quick release could stop before the start. The returned function runs tasks one at a time.
 */
function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

export function createRecorder(): AudioRecorder {
  const sound = createSound();
  const enqueue = createTaskQueue();
  let recording: { path: string; name: string; durationMs: number } | undefined;
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  async function finishRecording() {
    const finished = recording;
    if (!finished) throw new Error('No recording is in progress');
    recording = undefined;
    sound.removeRecordBackListener();
    await sound.stopRecorder();
    return finished;
  }

  async function discardRecording() {
    if (!recording) return;
    const { path } = recording;
    // Android's MediaRecorder rejects a stop before the first audio frame, and still releases.
    await finishRecording().catch(() => undefined);
    await removePath(getParentDirectory(path));
  }

  return {
    availability: 'available',
    start: onProgress =>
      enqueue(async () => {
        await discardRecording();
        const name = `${i18n.t('settings:device.voiceNoteFile')}.m4a`;
        const path = await createFilePath(TEMPORARY_DIRECTORY, name);
        await sound.startRecorder(path, RECORDING_SETTINGS, true);
        const started = { path, name, durationMs: 0 };
        recording = started;
        sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) => {
          started.durationMs = currentPosition;
          const level = Math.min(Math.max(1 - currentMetering / SILENCE_DECIBELS, 0), 1);
          onProgress({ durationMs: currentPosition, level });
        });
      }),
    stop: () =>
      enqueue(async () => {
        const { path, name, durationMs } = await finishRecording();
        return { ...(await describeFile(path, { name, mimeType: 'audio/mp4' })), durationMs };
      }),
  };
}

export function createPlayer(): AudioPlayer {
  const sound = createSound();
  const enqueue = createTaskQueue();
  let listeners: PlaybackListeners | undefined;
  let speed = 1;
  let isPaused = false;

  function reportEnd() {
    const endedListeners = listeners;
    listeners = undefined;
    endedListeners?.onEnd();
  }

  async function stopPlayback() {
    reportEnd();
    await sound.stopPlayer();
  }

  /** The library rejects a control call when nothing is loaded, as after the end of a file. */
  function enqueueControl(control: () => Promise<unknown>): Promise<void> {
    return enqueue(async () => {
      if (listeners) await control();
    });
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addPlayBackListener(({ currentPosition, duration }) =>
    listeners?.onProgress({ positionMs: currentPosition, durationMs: duration }),
  );
  sound.addPlaybackEndListener(reportEnd);

  return {
    availability: 'available',
    play: (uri, nextListeners) =>
      enqueue(async () => {
        await stopPlayback();
        await sound.startPlayer(uri);
        listeners = nextListeners;
        isPaused = false;
        speed = 1;
        // iOS carries the previous file's speed over.
        await sound.setPlaybackSpeed(speed);
      }),
    pause: () =>
      enqueueControl(() => {
        isPaused = true;
        return sound.pausePlayer();
      }),
    resume: () =>
      enqueueControl(async () => {
        isPaused = false;
        await sound.resumePlayer();
        await sound.setPlaybackSpeed(speed);
      }),
    seek: positionMs => enqueueControl(() => sound.seekToPlayer(positionMs)),
    setSpeed: nextSpeed =>
      enqueueControl(async () => {
        speed = nextSpeed;
        // Setting the speed of a paused Android MediaPlayer would start it.
        if (!isPaused) await sound.setPlaybackSpeed(speed);
      }),
    stop: () => enqueue(stopPlayback),
  };
}
