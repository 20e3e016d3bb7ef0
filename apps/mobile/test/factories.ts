import type { Channel, Conversation, Member, Message, SessionTokens } from '@/api/generated';
import { summarizeMessage } from '@/conversations/labels';
import type { Session } from '@/state/sessionStore';

/** An unsigned JWT whose payload is `{"iat":0,"exp":900}`. */
export const REFRESHED_ACCESS_TOKEN = 'e30.eyJpYXQiOjAsImV4cCI6OTAwfQ.';

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId(),
    userId: createId(),
    role: 'agent',
    displayName: 'Andrés Rojas',
    email: 'andres@laespiga.example',
    removedAt: null,
    ...overrides,
  };
}

export function createSession(role: Member['role'] = 'owner'): Session {
  const member = createMember({ role, displayName: 'Carolina Mejía' });
  return {
    tokens: {
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
      expiresAt: Number.MAX_SAFE_INTEGER,
    },
    member,
    workspace: {
      id: createId(),
      name: 'La Espiga',
      country: 'CO',
      ownerId: member.id,
      profileStep: 4,
      timezone: 'America/Bogota',
      restrictAgents: false,
    },
  };
}

/** The response of a login, sign-up or refresh request. */
export function createTokenResponse({ member, workspace } = createSession()): SessionTokens {
  return { member, workspace, accessToken: REFRESHED_ACCESS_TOKEN, refreshToken: 'refresh-2' };
}

export function createChannel(overrides: Partial<Channel> = {}): Channel {
  return {
    id: createId(),
    kind: 'whatsapp',
    status: 'connected',
    externalAccountId: '100200300',
    displayName: 'La Espiga',
    lastError: null,
    rules: null,
    ...overrides,
  };
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: createId(),
    conversationId: createId(),
    direction: 'in',
    author: 'contact',
    authorId: null,
    kind: 'text',
    body: '¿Tienen torta de tres leches?',
    createdAt: '2027-02-18T15:00:00+00:00',
    clientId: null,
    details: {},
    attachments: [],
    replyTo: null,
    reaction: null,
    toList: [],
    ccList: [],
    starred: false,
    read: false,
    sendState: null,
    failureReason: null,
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export function createConversation(
  overrides: Partial<Conversation> = {},
  lastMessage: Message = createMessage(),
): Conversation {
  return {
    id: lastMessage.conversationId,
    contactId: createId(),
    contactName: 'Laura Gómez',
    contactPhone: '+573105550142',
    contactEmail: null,
    channelId: createId(),
    channelKind: 'whatsapp',
    assigneeId: null,
    aiEnabled: false,
    status: 'open',
    unread: 0,
    starred: false,
    subject: null,
    lastMessageAt: lastMessage.createdAt,
    lastMessage: summarizeMessage(lastMessage),
    windowEndsAt: null,
    ...overrides,
  };
}
