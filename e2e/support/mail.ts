import type { Conversation, ConversationPage, EmailSetup } from '@/api/generated';
import { createEmailAddress, requestJson, type TestAccount } from './accounts';
import { PORT_OFFSET, PROVIDERS_URL } from './environment';

export const SMTP_HOST = '127.0.0.1';
export const SMTP_PORT = 8026 + PORT_OFFSET;
export const SMTP_PASSWORD = 'clave-de-aplicacion';

export interface MailboxEmail {
  id: string;
  recipients: string[];
  subject: string;
  body: string;
  fileNames: string[];
  headers: Record<string, string>;
}

interface CustomerEmail {
  to: string;
  from?: string;
  cc?: string;
  subject?: string;
  body?: string;
  html?: string;
  parentId?: string;
  /** Base64 content by file name. */
  files?: Record<string, string>;
  /** Base64 PNG content by Content-ID. */
  inlineImages?: Record<string, string>;
}

/** Sets up forwarding at the fake provider, which then sends Gmail's confirmation. */
export function addForwardingRule(address: string, forwardingAddress: string): Promise<void> {
  return requestJson('POST', `${PROVIDERS_URL}/mail/forwarding`, { address, forwardingAddress });
}

/** Connects the email channel with forwarding, and returns the business's address. */
export async function connectEmail(
  owner: TestAccount,
  address = createEmailAddress(),
): Promise<string> {
  const { account } = await owner.put<EmailSetup>('/channels/email', {
    address,
    senderName: 'Panadería La Espiga',
    smtpHost: SMTP_HOST,
    smtpPort: SMTP_PORT,
    smtpPassword: SMTP_PASSWORD,
  });
  await addForwardingRule(address, account?.forwardingAddress ?? '');
  return address;
}

export function sendCustomerEmail(email: CustomerEmail): Promise<MailboxEmail> {
  return requestJson('POST', `${PROVIDERS_URL}/mail/emails`, {
    from: 'Paola León <paola@example.com>',
    subject: 'Cotización refrigerios',
    body: 'Necesitamos 80 refrigerios.',
    ...email,
  });
}

export async function listMailbox(address: string): Promise<MailboxEmail[]> {
  const url = `${PROVIDERS_URL}/mail/emails?address=${encodeURIComponent(address)}`;
  return (await requestJson<{ items: MailboxEmail[] }>('GET', url)).items;
}

export function bounceEmail({ id }: MailboxEmail): Promise<void> {
  return requestJson('POST', `${PROVIDERS_URL}/mail/emails/${id}/bounce`);
}

export async function getEmailConversation(
  account: TestAccount,
  subject: string,
): Promise<Conversation> {
  const { items } = await account.get<ConversationPage>('/conversations?channelKind=email');
  const conversation = items.find(item => item.subject === subject);
  if (!conversation) {
    throw new Error(`No email conversation has the subject "${subject}"`);
  }
  return conversation;
}
