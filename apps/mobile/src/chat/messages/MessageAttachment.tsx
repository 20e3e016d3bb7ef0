import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/api/generated';
import { AttachmentCard, loadAttachmentUri, Thumbnail } from '@/attachments';
import { Text } from '@/design';
import { useNative } from '@/native';

import { VoicePlayer } from '../voice/VoicePlayer';
import { BubbleMedia } from './Bubble';

export function isPlayable({ kind, hasPreview }: Attachment): boolean {
  return (kind === 'voice' || kind === 'audio') && hasPreview;
}

interface MessageAttachmentProps {
  attachment: Attachment;
  onLongPress: () => void;
}

export function MessageAttachment({ attachment, onLongPress }: MessageAttachmentProps) {
  const { t } = useTranslation('chat');
  const { files } = useNative();
  const { id, durationSec, waveform, transcript, hasPreview } = attachment;

  if (isPlayable(attachment)) {
    return (
      <>
        <VoicePlayer
          trackId={id}
          durationSec={durationSec ?? 0}
          waveform={waveform ?? []}
          loadUri={() => loadAttachmentUri(files, attachment, 'preview')}
        />
        {transcript ? (
          <Text
            weight="regular"
            color="textMuted"
            aria-label={`${t('message.transcript')}: ${transcript}`}
          >
            {`«${transcript}»`}
          </Text>
        ) : null}
      </>
    );
  }
  const Preview = hasPreview ? Thumbnail : AttachmentCard;
  return (
    <BubbleMedia>
      <Preview attachment={attachment} onLongPress={onLongPress} />
    </BubbleMedia>
  );
}
