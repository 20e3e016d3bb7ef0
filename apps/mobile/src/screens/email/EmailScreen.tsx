import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { StatusBanners, UnavailableScreen } from '@/chat';
import { useConversation, useMessages } from '@/conversations';
import { Button, PanelSkeleton, QueryView, Screen, StackHeader } from '@/design';
import {
  EmailThread,
  isEmail,
  ReplyActions,
  ThreadActions,
  ThreadHeading,
  useTargetMessage,
} from '@/email';
import type { ScreenProps } from '@/navigation';
import { OpenDealBar } from '@/pipeline';

export function EmailScreen({ route }: ScreenProps<'Email'>) {
  const { conversationId, messageId } = route.params;
  const { t } = useTranslation('email');
  const conversationQuery = useConversation(conversationId);
  const conversation = conversationQuery.data;
  const history = useMessages(conversationId);
  const { query, messages, loadOlder } = history;
  const emails = messages.filter(isEmail);
  const targetMessageId = useTargetMessage(history, messageId);

  if (hasErrorCode(conversationQuery.error, 'not_found')) {
    return <UnavailableScreen />;
  }

  const heading = conversation && (
    <>
      <ThreadHeading
        conversation={conversation}
        emailCount={query.hasNextPage ? undefined : emails.length}
      />
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('thread.showEarlier')}
          isBusy={query.isFetchingNextPage}
          requiresNetwork
          onPress={loadOlder}
        />
      )}
    </>
  );
  return (
    <Screen
      testID="email-screen"
      header={
        <StackHeader actions={conversation && <ThreadActions conversation={conversation} />} />
      }
      footer={emails[0] && <ReplyActions message={emails[0]} />}
    >
      {conversation && <OpenDealBar contactId={conversation.contactId} />}
      {conversation && <StatusBanners conversation={conversation} />}
      <QueryView
        query={conversation ? query : { ...conversationQuery, data: undefined }}
        skeleton={<PanelSkeleton heights={[56, 96, 320]} />}
      >
        {() => (
          <EmailThread
            key={`${conversationId}:${targetMessageId}`}
            conversationId={conversationId}
            messages={messages}
            targetMessageId={targetMessageId}
            header={heading}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
