import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { AttachmentMenu } from '@/attachments';
import { describeMessage, summarizeMessage } from '@/conversations';
import { ActionSheet } from '@/design';

import { useChatContext } from './ChatContext';
import { QuoteText } from './QuoteBlock';
import { useAuthorName } from './useAuthorName';
import { useCopyText } from './useCopyText';
import { canQuote, useQuoteMessage } from './useQuoteMessage';

export interface MenuTarget {
  message: Message;
  attachmentId?: string;
}

interface MessageMenuProps extends MenuTarget {
  onClose: () => void;
}

export function MessageMenu({ message, attachmentId, onClose }: MessageMenuProps) {
  const { t } = useTranslation('chat');
  const { channelKind, contactTitle } = useChatContext();
  const authorName = useAuthorName(message, contactTitle);
  const quoteMessage = useQuoteMessage(message);
  const copyText = useCopyText();
  const attachment = message.attachments.find(
    ({ id, state }) => id === attachmentId && state === 'ready',
  );
  const summary = describeMessage(summarizeMessage(message), channelKind);
  const copiedText = message.body || attachment?.transcript;
  const actions = [
    canQuote(message) && { icon: Reply, label: t('message.quote'), onPress: quoteMessage },
    copiedText
      ? { icon: Copy, label: t('message.copy'), onPress: () => copyText(copiedText) }
      : false,
  ] as const;

  if (attachment) {
    return <AttachmentMenu attachment={attachment} extraActions={actions} onClose={onClose} />;
  }
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      header={<QuoteText title={authorName} text={summary} />}
      actions={actions}
    />
  );
}
