import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, useTheme } from '@/design';

import { RecordButton } from '../voice/RecordButton';
import { RecordingBar } from '../voice/RecordingBar';
import type { VoiceRecorder } from '../voice/useVoiceRecorder';
import type { Draft } from './drafts';

interface ComposerRowProps {
  draft: Draft;
  input: ReactNode;
  recorder: VoiceRecorder;
  isTooLong: boolean;
  onAttach: () => void;
  onSendText: () => void;
}

/** The attach button, the text field and the send or record button. */
export function ComposerRow({
  draft,
  input,
  recorder,
  isTooLong,
  onAttach,
  onSendText,
}: ComposerRowProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const isRecording = recorder.status !== 'idle';
  const hasText = draft.text.trim() !== '';

  function renderPrimaryButton() {
    if (recorder.status === 'locked' || recorder.status === 'stopped') {
      return (
        <IconButton
          variant="accent"
          icon={SendHorizontal}
          label={t('voice.send')}
          onPress={recorder.send}
        />
      );
    }
    if (draft.isNote) {
      return (
        <IconButton
          variant="accent"
          icon={Check}
          label={t('composer.saveNote')}
          disabled={!hasText}
          onPress={onSendText}
          style={{ backgroundColor: colors.warning }}
        />
      );
    }
    if (hasText || !recorder.isAvailable) {
      return (
        <IconButton
          variant="accent"
          icon={SendHorizontal}
          label={t('composer.send')}
          disabled={!hasText || isTooLong}
          onPress={onSendText}
        />
      );
    }
    return <RecordButton recorder={recorder} />;
  }

  return (
    <Row align="flex-end">
      <Column fill>
        {/* The field stays mounted while recording, so that the keyboard and the button stay put. */}
        <Row align="flex-end" aria-hidden={isRecording} style={isRecording && styles.hidden}>
          <IconButton
            variant="raised"
            icon={Plus}
            label={t('composer.attach')}
            onPress={onAttach}
          />
          {input}
        </Row>
        {isRecording && (
          <Row style={StyleSheet.absoluteFill}>
            <RecordingBar recorder={recorder} />
          </Row>
        )}
      </Column>
      {renderPrimaryButton()}
    </Row>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
