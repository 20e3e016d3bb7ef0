import type {
  Attachment,
  EmailAccount,
  EmailContent,
  EmailHeaders,
  Message,
} from '@/api/generated';
import { createChannel, createId, createMessage } from './factories';

export const OWN_ADDRESS = 'ventas@laespiga.example';

export function createEmail(
  overrides: Partial<Message> = {},
  headers: Partial<EmailHeaders> = {},
): Message {
  const email = {
    subject: 'Cotización',
    fromAddress: 'paola@example.com',
    fromName: 'Paola León',
    replyToAddress: null,
    ...headers,
  };
  return createMessage({ toList: [OWN_ADDRESS], details: { email }, ...overrides });
}

export function createEmailChannel() {
  return createChannel({
    kind: 'email',
    displayName: OWN_ADDRESS,
    rules: {
      maxTextLength: 50_000,
      countsTextBytes: false,
      maxCaptionLength: 50_000,
      maxAttachments: 20,
      media: [],
      supportsTemplates: false,
      reportsDelivery: false,
      canStartConversation: true,
    },
  });
}

export function createEmailAttachment(fileName: string): Attachment {
  return {
    id: createId(),
    kind: 'document',
    state: 'ready',
    fileName,
    mimeType: 'application/pdf',
    sizeBytes: 254_000,
    hasPreview: false,
    contentId: null,
    durationSec: null,
    waveform: null,
    width: null,
    height: null,
    transcript: null,
  };
}

export function createEmailContent(overrides: Partial<EmailContent> = {}): EmailContent {
  return {
    html: null,
    quotedHtml: null,
    quotedText: null,
    hasOwnColors: false,
    hasRemoteImages: false,
    ...overrides,
  };
}

export function createEmailAccount(overrides: Partial<EmailAccount> = {}): EmailAccount {
  return {
    channelId: createId(),
    status: 'connected',
    address: OWN_ADDRESS,
    senderName: 'La Espiga',
    smtpHost: 'smtp.gmail.com',
    smtpPort: 465,
    smtpUsername: OWN_ADDRESS,
    forwardingAddress: 'k3x9@entrada.alaorden.test',
    isReceiving: false,
    confirmationUrl: null,
    confirmationCode: null,
    ...overrides,
  };
}
