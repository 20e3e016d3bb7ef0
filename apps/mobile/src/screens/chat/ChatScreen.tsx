import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasErrorCode } from '@/api/errors';
import type { Conversation } from '@/api/generated';
import {
  ChatHeader,
  ChatSkeleton,
  Composer,
  MessageHistory,
  StatusBanners,
  TypingIndicator,
  UnavailableScreen,
  useMarkReadWhileVisible,
} from '@/chat';
import { useConversation } from '@/conversations';
import { QueryPlaceholder, Screen, StackHeader, useTheme } from '@/design';
import type { ScreenProps } from '@/navigation';
import { OpenDealBar } from '@/pipeline';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { conversationId, messageId } = route.params;
  const query = useConversation(conversationId);

  if (hasErrorCode(query.error, 'not_found')) {
    return <UnavailableScreen />;
  }
  if (!query.data) {
    return (
      <Screen header={<StackHeader />}>
        <QueryPlaceholder query={query} skeleton={<ChatSkeleton />} />
      </Screen>
    );
  }
  // A notification can change the params of an open screen; the key resets everything typed or picked.
  return <Chat key={conversationId} conversation={query.data} messageId={messageId} />;
}

interface ChatProps {
  conversation: Conversation;
  messageId?: string;
}

function Chat({ conversation, messageId }: ChatProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useMarkReadWhileVisible(conversation);
  return (
    // The keyboard covers the bottom safe area, which the composer already pads.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <Screen header={<ChatHeader conversation={conversation} />} hasBottomInset={false}>
        <OpenDealBar contactId={conversation.contactId} />
        <StatusBanners conversation={conversation} />
        <MessageHistory key={messageId} conversation={conversation} messageId={messageId} />
        <TypingIndicator conversationId={conversation.id} />
        <Composer conversation={conversation} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
