import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useToast } from '@/design';
import { useNative } from '@/native';

import { stopPlayback } from './playback';
import { RecordingSession, type VoiceNote } from './RecordingSession';
import { useMicrophone } from './useMicrophone';

const MIN_RECORDING_MS = 700;

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

export function useVoiceRecorder(onRecorded: (voiceNote: VoiceNote) => Promise<unknown>) {
  const { t } = useTranslation('chat');
  const { recorder, player, files, haptics } = useNative();
  const showToast = useToast();
  const microphone = useMicrophone();
  const session = useMemo(() => new RecordingSession(recorder), [recorder]);
  const status = useStore(session.store, state => state.status);
  const isPressedRef = useRef(false);
  const reportError = () => showToast({ message: t('voice.recordingFailed'), tone: 'danger' });

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && session.stop(),
    );
    return () => {
      subscription.remove();
      session
        .finish()
        .then(voiceNote => voiceNote && files.remove(voiceNote.recording))
        .catch(error => console.warn('The abandoned recording could not be deleted', error));
    };
  }, [session, files]);

  async function startRecording() {
    if (await microphone.ensurePermission()) {
      await stopPlayback(player);
      haptics.trigger('impact');
      await session.start(isPressedRef.current ? 'holding' : 'locked');
    }
  }

  async function finishRecording(shouldSend: boolean) {
    const voiceNote = await session.finish();
    if (!voiceNote) {
      return;
    }
    if (shouldSend && voiceNote.recording.durationMs >= MIN_RECORDING_MS) {
      await onRecorded(voiceNote);
    } else if (shouldSend) {
      showToast({ message: t('voice.holdHint') });
    }
    await files.remove(voiceNote.recording);
  }

  function lock() {
    if (session.status === 'holding') {
      haptics.trigger('selection');
      session.lock();
    }
  }

  const send = () => void finishRecording(true).catch(reportError);

  function discard() {
    haptics.trigger('warning');
    finishRecording(false).catch(reportError);
  }

  return {
    session,
    status,
    isAvailable: recorder.availability === 'available',
    isBlocked: microphone.isBlocked,
    lock,
    send,
    discard,
    /** Records hands-free, as after a slide up. */
    startLocked: () => {
      // Locking unmounts the button, so the previous press may never have been released.
      isPressedRef.current = false;
      startRecording().catch(reportError);
    },
    press() {
      isPressedRef.current = true;
      startRecording().catch(reportError);
    },
    /** A tap, or a hold that the system interrupted, continues hands-free instead of sending. */
    release(wasInterrupted: boolean) {
      isPressedRef.current = false;
      if (session.status !== 'holding') {
        return;
      }
      const isTap = session.store.getState().durationMs < MIN_RECORDING_MS;
      return isTap || wasInterrupted ? lock() : send();
    },
  };
}
