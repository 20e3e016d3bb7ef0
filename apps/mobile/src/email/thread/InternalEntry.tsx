import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { AttachmentRow } from '@/attachments';
import { getNoticeText, MessageText } from '@/chat';
import { InlineError, Panel, Text } from '@/design';

import { useSenderName } from './useSenderName';

interface InternalEntryProps {
  message: Message;
}

/** A notice or a note, which only staff see. */
export function InternalEntry({ message }: InternalEntryProps) {
  const { t } = useTranslation('email');
  const name = useSenderName(message);
  const { notice } = message.details;
  if (notice?.code === 'email_bounced') {
    return <InlineError message={getNoticeText(notice)} />;
  }
  if (notice) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {getNoticeText(notice)}
      </Text>
    );
  }
  return (
    <Panel tone="warning">
      <Text variant="caption" weight="bold" color="warning">
        {`${t('thread.note')} · ${name}`}
      </Text>
      <MessageText text={message.body} hasMarkup={false} />
      {message.attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </Panel>
  );
}
