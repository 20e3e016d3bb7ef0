import { create } from 'zustand';

import type { AudioPlayer } from '@/native';

const SPEEDS = [1, 1.5, 2];

export interface Playback {
  trackId: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

/** The device plays one track at a time; the speed applies to every track. */
export const usePlaybackStore = create<{ playback: Playback | null; speed: number }>(() => ({
  playback: null,
  speed: 1,
}));

/** Identifies the latest `startPlayback` call, so that an earlier one stops after its download. */
let latestRequestId = 0;

function updatePlayback(changes: Partial<Playback>): void {
  usePlaybackStore.setState(({ playback }) => ({
    playback: playback && { ...playback, ...changes },
  }));
}

export async function stopPlayback(player: AudioPlayer): Promise<void> {
  latestRequestId += 1;
  if (usePlaybackStore.getState().playback) {
    usePlaybackStore.setState({ playback: null });
    await player.stop();
  }
}

export async function startPlayback(
  player: AudioPlayer,
  trackId: string,
  loadUri: () => Promise<string>,
  positionMs: number,
): Promise<void> {
  const stopped = stopPlayback(player);
  const requestId = latestRequestId;
  const isCurrent = () => requestId === latestRequestId;
  const clearPlayback = () => isCurrent() && usePlaybackStore.setState({ playback: null });
  usePlaybackStore.setState({ playback: { trackId, status: 'loading', positionMs } });
  try {
    const [uri] = await Promise.all([loadUri(), stopped]);
    if (!isCurrent()) {
      return;
    }
    await player.play(uri, {
      onProgress: progress => isCurrent() && updatePlayback({ positionMs: progress.positionMs }),
      onEnd: clearPlayback,
    });
    await player.setSpeed(usePlaybackStore.getState().speed);
    if (positionMs > 0) {
      await player.seek(positionMs);
    }
    if (isCurrent()) {
      updatePlayback({ status: 'playing' });
    }
  } catch (error) {
    clearPlayback();
    throw error;
  }
}

export async function pausePlayback(player: AudioPlayer): Promise<void> {
  updatePlayback({ status: 'paused' });
  await player.pause();
}

export async function resumePlayback(player: AudioPlayer): Promise<void> {
  updatePlayback({ status: 'playing' });
  await player.resume();
  await player.setSpeed(usePlaybackStore.getState().speed);
}

export async function seekPlayback(player: AudioPlayer, positionMs: number): Promise<void> {
  updatePlayback({ positionMs });
  await player.seek(positionMs);
}

export async function cyclePlaybackSpeed(player: AudioPlayer): Promise<void> {
  const { playback, speed: previousSpeed } = usePlaybackStore.getState();
  const speed = SPEEDS[SPEEDS.indexOf(previousSpeed) + 1] ?? 1;
  usePlaybackStore.setState({ speed });
  // Setting the speed of a paused Android MediaPlayer starts it.
  if (playback?.status === 'playing') {
    await player.setSpeed(speed);
  }
}
