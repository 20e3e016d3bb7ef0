import { useTranslation } from 'react-i18next';

import type { QuotedMessage } from '@/api/generated';
import { getFirstName } from '@/format';
import { useMember, useSession } from '@/state';

export function useAuthorName(
  { author, authorId }: Pick<QuotedMessage, 'author' | 'authorId'>,
  contactTitle: string,
): string {
  const { t } = useTranslation('chat');
  const isMine = useSession().member.id === authorId;
  const member = useMember(authorId);
  if (author === 'contact') {
    return contactTitle;
  }
  if (author !== 'agent') {
    return t(`authors.${author}`);
  }
  if (isMine) {
    return t('authors.you');
  }
  return member ? getFirstName(member.displayName) : t('authors.teammate');
}
