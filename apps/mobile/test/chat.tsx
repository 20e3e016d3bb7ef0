import { screen } from '@testing-library/react-native';
import type {
  Attachment,
  ChannelRules,
  Conversation,
  Message,
  MessageCreate,
} from '@/api/generated';
import { DraftPersistence } from '@/chat';
import type { ScreenProps } from '@/navigation';
import { OutboxService } from '@/outbox';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import {
  createChannel,
  createConversation,
  createId,
  createMessage,
  createSession,
} from './factories';
import { createPage, type FakeRequest } from './fakeApi';
import { renderRoute, type RenderOptions } from './render';

export const MEGABYTE = 1024 * 1024;
export const CONVERSATION_ID = createId();

export const WHATSAPP_RULES: ChannelRules = {
  maxTextLength: 4096,
  countsTextBytes: false,
  maxCaptionLength: 1024,
  maxAttachments: 1,
  media: [
    { kind: 'image', maxBytes: 5 * MEGABYTE, mimeTypes: ['image/jpeg', 'image/png'] },
    { kind: 'document', maxBytes: 100 * MEGABYTE, mimeTypes: ['application/pdf'] },
  ],
  supportsTemplates: true,
  reportsDelivery: true,
  canStartConversation: true,
};

export function createAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: createId(),
    kind: 'document',
    state: 'ready',
    fileName: 'Catálogo.pdf',
    mimeType: 'application/pdf',
    sizeBytes: MEGABYTE,
    hasPreview: false,
    contentId: null,
    durationSec: null,
    waveform: null,
    width: null,
    height: null,
    transcript: null,
    ...overrides,
  };
}

export function createChatMessage(overrides: Partial<Message> = {}): Message {
  return createMessage({ conversationId: CONVERSATION_ID, ...overrides });
}

/** The server's response to `POST /messages`. */
export function createSentMessage(request: FakeRequest, overrides: Partial<Message> = {}): Message {
  const { conversationId, clientId, body = '' } = request.body as MessageCreate;
  return createMessage({
    conversationId,
    clientId,
    body,
    direction: 'out',
    author: 'agent',
    sendState: 'sent',
    ...overrides,
  });
}

function ChatWithServices(props: ScreenProps<'Chat'>) {
  return (
    <>
      <OutboxService />
      <DraftPersistence />
      <ChatScreen {...props} />
    </>
  );
}

interface ChatOptions extends RenderOptions {
  /** Newest first. */
  messages?: Message[];
  conversation?: Partial<Conversation>;
}

/** Renders a WhatsApp chat with its outbox, and waits for its messages. */
export async function renderChat({
  messages = [createChatMessage()],
  conversation: overrides,
  handlers,
  session = createSession(),
  ...options
}: ChatOptions = {}) {
  const channel = createChannel({ rules: WHATSAPP_RULES });
  const conversation = createConversation({ channelId: channel.id, ...overrides }, messages[0]);
  const result = renderRoute({ screens: { Chat: { component: ChatWithServices } } }, 'Chat', {
    ...options,
    session,
    params: { conversationId: CONVERSATION_ID },
    handlers: {
      [`GET /conversations/${CONVERSATION_ID}`]: conversation,
      'GET /messages': { ...createPage(messages), newerCursor: null },
      'GET /channels': createPage([channel]),
      'GET /members': createPage([session?.member]),
      'POST /messages': (request: FakeRequest) => createSentMessage(request),
      ...handlers,
    },
  });
  await screen.findByTestId('message-list');
  return { ...result, conversation };
}
