import type { AudioPlayer, AudioRecorder, PlaybackListeners } from '@/native';

import { createTemporaryFile } from './files';

const SAMPLE_RATE = 16_000;
const TONE_HZ = 220;
const PROGRESS_INTERVAL_MS = 100;

/** A level that rises and falls like speech, so that the waveform is not flat. */
function getLevel(seconds: number): number {
  return Math.abs(Math.sin(seconds * 5) * Math.sin(seconds * 1.3 + 0.5));
}

/** Encodes a tone as 16-bit mono PCM WAV. */
function createWavBlob(durationMs: number): Blob {
  const samples = Int16Array.from({ length: (durationMs * SAMPLE_RATE) / 1000 }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    return 12_000 * getLevel(seconds) * Math.sin(2 * Math.PI * TONE_HZ * seconds);
  });
  const [pcmFormat, channelCount, bytesPerSample] = [1, 1, 2];
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(36 + samples.byteLength),
      'WAVEfmt ',
      Uint32Array.of(16),
      Uint16Array.of(pcmFormat, channelCount),
      Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * bytesPerSample),
      Uint16Array.of(bytesPerSample, bytesPerSample * 8),
      'data',
      Uint32Array.of(samples.byteLength),
      samples,
    ],
    { type: 'audio/wav' },
  );
}

/** Needs no microphone: a recording is a tone of the recorded duration. */
export function createToneRecorder(): AudioRecorder {
  let startedAt = 0;
  let timer: number | undefined;
  return {
    availability: 'available',
    async start(onProgress) {
      window.clearInterval(timer);
      startedAt = Date.now();
      timer = window.setInterval(() => {
        const durationMs = Date.now() - startedAt;
        onProgress({ durationMs, level: getLevel(durationMs / 1000) });
      }, PROGRESS_INTERVAL_MS);
    },
    async stop() {
      window.clearInterval(timer);
      const durationMs = Date.now() - startedAt;
      return { ...createTemporaryFile(createWavBlob(durationMs), 'nota-de-voz.wav'), durationMs };
    },
  };
}

export function createBrowserPlayer(): AudioPlayer {
  const audio = new Audio();
  let listeners: PlaybackListeners | undefined;

  function endPlayback() {
    const endedListeners = listeners;
    listeners = undefined;
    audio.pause();
    endedListeners?.onEnd();
  }

  audio.onended = endPlayback;
  audio.ontimeupdate = () =>
    listeners?.onProgress({
      positionMs: audio.currentTime * 1000,
      durationMs: (audio.duration || 0) * 1000,
    });

  return {
    availability: 'available',
    async play(uri, nextListeners) {
      endPlayback();
      listeners = nextListeners;
      audio.src = uri;
      await audio.play();
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setSpeed(speed) {
      audio.playbackRate = speed;
    },
    stop: async () => endPlayback(),
  };
}
