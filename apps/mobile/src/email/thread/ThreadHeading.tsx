import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { Badge, Column, Row, Text } from '@/design';
import { getFirstName } from '@/format';
import { useMember } from '@/state';

interface ThreadHeadingProps {
  conversation: Conversation;
  /** Absent while part of the thread has not been loaded. */
  emailCount?: number;
}

export function ThreadHeading({ conversation, emailCount }: ThreadHeadingProps) {
  const { t } = useTranslation('email');
  const assignee = useMember(conversation.assigneeId);
  return (
    <Column gap="sm">
      <Text variant="heading" role="heading" selectable>
        {conversation.subject || t('noSubject')}
      </Text>
      <Row wrap>
        <Badge icon={Mail} label={t('thread.channel')} />
        <Badge
          icon={User}
          label={assignee ? getFirstName(assignee.displayName) : t('thread.unassigned')}
        />
        {emailCount ? <Badge label={t('thread.messageCount', { count: emailCount })} /> : null}
        {conversation.aiEnabled && (
          <Badge icon={Sparkles} tone="assistant" label={t('thread.assistantOn')} />
        )}
      </Row>
    </Column>
  );
}
