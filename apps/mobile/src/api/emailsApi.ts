import { api } from './client';
import type { EmailAccountInput, EmailInput } from './generated/types.gen';
import { zEmailContent, zEmailSetup, zMessage } from './generated/zod.gen';

/** Saving signs in to the SMTP server, which can take several of the server's own timeouts. */
const SAVE_ACCOUNT_TIMEOUT_MS = 90_000;

export function fetchEmailSetup() {
  return api.get('/channels/email', zEmailSetup);
}

export function saveEmailAccount(input: EmailAccountInput) {
  return api.put('/channels/email', input, zEmailSetup, { timeout: SAVE_ACCOUNT_TIMEOUT_MS });
}

export function disconnectEmail(channelId: string) {
  return api.delete(`/channels/${channelId}/connection`);
}

export function sendEmail(input: EmailInput) {
  return api.post('/emails', input, zMessage);
}

export function fetchEmailContent(messageId: string, remoteImages: boolean) {
  return api.get(`/emails/${messageId}/content`, zEmailContent, { params: { remoteImages } });
}
