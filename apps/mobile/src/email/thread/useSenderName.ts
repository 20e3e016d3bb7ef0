import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { useMember } from '@/state';

export function useSenderName(message: Message): string {
  const { t } = useTranslation('email');
  const member = useMember(message.authorId);
  switch (message.author) {
    case 'contact':
      return message.details.email?.fromName ?? message.details.email?.fromAddress ?? '';
    case 'ai':
      return t('thread.assistant');
    case 'bot':
    case 'campaign':
      return t(`thread.${message.author}`);
    default:
      return member?.displayName ?? t('thread.business');
  }
}
