import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard, getFileInfo, getMediaKind, LocalThumbnail } from '@/attachments';
import { supportsMarkup } from '@/conversations';
import { ActionSheet, Button, ProgressBar, useConfirm } from '@/design';
import { formatPercent } from '@/format';
import { useNative } from '@/native';
import {
  getRefusalText,
  useOutbox,
  useUploadProgress,
  type OutboxFile,
  type OutboxItem,
} from '@/outbox';

import { VoicePlayer } from '../voice/VoicePlayer';
import { NoteLabel } from './AuthorLabel';
import { Bubble, BubbleInset, BubbleMedia } from './Bubble';
import { useChatContext } from './ChatContext';
import { MEDIA_BUBBLE_WIDTH } from './MessageBubble';
import { MessageMeta } from './MessageMeta';
import { MessageText } from './MessageText';
import { QuoteText } from './QuoteBlock';
import { SendFailure } from './SendFailure';
import { useCopyText } from './useCopyText';

function QueuedFile({ entry: { file, voice } }: { entry: OutboxFile }) {
  const { files } = useNative();
  if (voice) {
    return <VoicePlayer trackId={file.uri} {...voice} loadUri={() => files.resolveUri(file)} />;
  }
  return (
    <BubbleMedia>
      {getMediaKind(file.mimeType) === 'image' ? (
        <LocalThumbnail file={file} />
      ) : (
        <FileCard file={getFileInfo(file)} />
      )}
    </BubbleMedia>
  );
}

/** A message that is still in the outbox. */
export function QueuedBubble({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('chat');
  const { channelKind } = useChatContext();
  const { haptics } = useNative();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const progress = useUploadProgress(item.clientId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { body, files, forwardedAttachment, quote, isNote, errorCode } = item;
  const [firstFile] = files;
  const uploadText =
    progress === undefined
      ? undefined
      : t('delivery.uploading', { percent: formatPercent(progress * 100) });

  function openMenu() {
    haptics.trigger('longPress');
    setIsMenuOpen(true);
  }

  async function confirmDiscard() {
    const question = { title: t('delivery.discardTitle'), message: t('delivery.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('delivery.discard'), isDestructive: true })) {
      outbox.discard(item);
    }
  }

  return (
    <>
      <Bubble
        testID="message-bubble"
        tone={isNote ? 'note' : 'outbound'}
        width={(firstFile ?? forwardedAttachment) && MEDIA_BUBBLE_WIDTH}
        onOpenMenu={openMenu}
      >
        {isNote && <NoteLabel authorName={t('authors.you')} />}
        {quote && (
          <BubbleInset>
            <QuoteText title={quote.authorName} text={quote.text} />
          </BubbleInset>
        )}
        {files.map(entry => (
          <QueuedFile key={entry.file.uri} entry={entry} />
        ))}
        {forwardedAttachment && (
          <BubbleMedia>
            <FileCard file={forwardedAttachment} />
          </BubbleMedia>
        )}
        {body !== '' && <MessageText text={body} hasMarkup={supportsMarkup(channelKind)} />}
        {uploadText && (
          <>
            <ProgressBar progress={progress ?? 0} label={uploadText} height={4} />
            <Button
              variant="link"
              label={t('delivery.cancel')}
              onPress={() => outbox.discard(item)}
            />
          </>
        )}
        <MessageMeta
          createdAt={item.createdAt}
          delivery={errorCode ? 'failed' : 'queued'}
          status={uploadText}
          track={
            firstFile?.voice && { id: firstFile.file.uri, durationSec: firstFile.voice.durationSec }
          }
          onOpenMenu={openMenu}
        />
      </Bubble>
      {errorCode && (
        <SendFailure
          reason={getRefusalText(errorCode)}
          onRetry={() => outbox.retry(item)}
          onDiscard={() => void confirmDiscard()}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          body !== '' && { icon: Copy, label: t('message.copy'), onPress: () => copyText(body) },
          {
            icon: Trash,
            label: t('delivery.cancel'),
            isDestructive: true,
            onPress: () => void confirmDiscard(),
          },
        ]}
      />
    </>
  );
}
