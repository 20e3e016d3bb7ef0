import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { attachmentsApi } from '@/api/attachmentsApi';
import type { Attachment } from '@/api/generated';
import { loadAttachmentUri } from '@/attachments';
import { RecordingBar } from '@/chat/voice/RecordingBar';
import { useVoiceRecorder } from '@/chat/voice/useVoiceRecorder';
import { VoicePlayer } from '@/chat/voice/VoicePlayer';
import { Button, Column, Field, IconButton, Panel, Row } from '@/design';
import { useErrorToast } from '@/forms';
import { useNative } from '@/native';

interface GreetingRecorderProps {
  value: Attachment | null;
  onChange: (recording: Attachment | null) => void;
  error?: string;
}

export function GreetingRecorder({ value, onChange, error }: GreetingRecorderProps) {
  const { t } = useTranslation('calls');
  const { files } = useNative();
  const showError = useErrorToast();
  const [isUploading, setIsUploading] = useState(false);
  const recorder = useVoiceRecorder(async ({ recording }) => {
    setIsUploading(true);
    try {
      onChange(await attachmentsApi.upload(files, recording, { isVoiceNote: true }));
    } catch (uploadError) {
      showError(uploadError);
    } finally {
      setIsUploading(false);
    }
  });

  if (value) {
    return (
      <Field label={t('settings.recording')} hint={t('settings.greetingHint')} error={error}>
        <Panel>
          <Row>
            <Column fill>
              <VoicePlayer
                trackId={value.id}
                durationSec={value.durationSec ?? 0}
                waveform={value.waveform ?? []}
                loadUri={() => loadAttachmentUri(files, value, 'original')}
              />
            </Column>
            <IconButton
              icon={Trash}
              color="danger"
              label={t('settings.removeRecording')}
              onPress={() => onChange(null)}
            />
          </Row>
        </Panel>
      </Field>
    );
  }
  return (
    <Field label={t('settings.recording')} isLabelHidden hint={t('settings.recordHint')}>
      {recorder.status === 'idle' ? (
        <Button
          variant="secondary"
          icon={Mic}
          label={t('settings.record')}
          isBusy={isUploading}
          disabled={!recorder.isAvailable}
          requiresNetwork
          onPress={recorder.startLocked}
        />
      ) : (
        <Row>
          <RecordingBar recorder={recorder} />
          <IconButton
            variant="accent"
            icon={Check}
            label={t('settings.useRecording')}
            onPress={recorder.send}
          />
        </Row>
      )}
    </Field>
  );
}
