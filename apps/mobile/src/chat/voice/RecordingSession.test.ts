import { createFakeNativeModules } from '@test/render';
import { MAX_RECORDING_MS, RecordingSession } from './RecordingSession';
import { resampleWaveform } from './waveform';

function createSession() {
  const { recorder } = createFakeNativeModules();
  return {
    session: new RecordingSession(recorder),
    start: jest.spyOn(recorder, 'start'),
    stop: jest.spyOn(recorder, 'stop'),
  };
}

it('stops at five minutes and keeps the recording', async () => {
  const { session, start, stop } = createSession();
  await session.start('locked');

  start.mock.calls[0]?.[0]({ durationMs: MAX_RECORDING_MS, level: 1 });

  expect(session.status).toBe('stopped');
  expect(await session.finish()).not.toBeNull();
  expect(stop).toHaveBeenCalledTimes(1);
});

it('does not stop the recorder before it has started', async () => {
  const { session, start, stop } = createSession();
  start.mockReturnValue(new Promise(() => undefined));
  void session.start('holding');

  void session.finish();
  await Promise.resolve();

  expect(stop).not.toHaveBeenCalled();
});

it('returns a recording once', async () => {
  const { session } = createSession();
  await session.start('locked');
  await session.finish();

  expect(await session.finish()).toBeNull();
});

it('returns to idle when the recorder cannot start', async () => {
  const { session, start } = createSession();
  start.mockRejectedValue(new Error('The microphone is busy'));

  await expect(session.start('holding')).rejects.toThrow('busy');

  expect(session.status).toBe('idle');
});

it('keeps the peaks when it reduces a waveform', () => {
  expect(resampleWaveform([0, 20, 80, 10, 0, 0], 3)).toEqual([0.25, 1, 0]);
});
