import { storedFiles } from '@test/mocks/blobUtil';
import type { RecordBackListener } from 'react-native-nitro-sound';

import { createPlayer, createRecorder } from './audio';

jest.mock('react-native-blob-util', () => jest.requireActual<object>('@test/mocks/blobUtil'));
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn((path: string) => storedFiles.set(path, 'audio')),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn<void, [RecordBackListener]>(),
  removeRecordBackListener: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn<void, [() => void]>(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  pausePlayer: jest.fn(),
  resumePlayer: jest.fn(),
  seekToPlayer: jest.fn(),
  setPlaybackSpeed: jest.fn(),
};

function emitMetering(currentPosition: number, currentMetering: number) {
  mockSound.addRecordBackListener.mock.lastCall?.[0]({ currentPosition, currentMetering });
}

const createListeners = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });

beforeEach(() => {
  jest.clearAllMocks();
  storedFiles.clear();
});

describe('recorder', () => {
  it.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (decibels, level) => {
    const onProgress = jest.fn();
    await createRecorder().start(onProgress);

    emitMetering(100, decibels);

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
  });

  it('returns an M4A file with its duration', async () => {
    const recorder = createRecorder();
    await recorder.start(jest.fn());
    emitMetering(8000, -20);

    expect(await recorder.stop()).toMatchObject({ mimeType: 'audio/mp4', durationMs: 8000 });
  });

  it('waits for the start before a stop that follows at once', async () => {
    const recorder = createRecorder();

    const [, recording] = await Promise.all([recorder.start(jest.fn()), recorder.stop()]);

    expect(recording).toMatchObject({ durationMs: 0 });
  });
});

describe('player', () => {
  it('ends the previous file when another starts', async () => {
    const player = createPlayer();
    const firstListeners = createListeners();
    await player.play('file:///first.m4a', firstListeners);

    await player.play('file:///second.m4a', createListeners());

    expect(firstListeners.onEnd).toHaveBeenCalledTimes(1);
  });

  it('applies a speed chosen while paused only on resume', async () => {
    const player = createPlayer();
    await player.play('file:///note.m4a', createListeners());
    await player.pause();

    await player.setSpeed(2);
    await player.resume();

    expect(mockSound.setPlaybackSpeed.mock.calls).toEqual([[1], [2]]);
  });

  it('ignores a seek after the file has ended', async () => {
    const player = createPlayer();
    await player.play('file:///note.m4a', createListeners());
    mockSound.addPlaybackEndListener.mock.lastCall?.[0]();

    await player.seek(500);

    expect(mockSound.seekToPlayer).not.toHaveBeenCalled();
  });
});
