import { getErrorCodeMessage } from '@/api/errors';
import type { Message } from '@/api/generated';
import { i18n } from '@/i18n';

/** Why the channel did not deliver a message. */
export function getFailureText(reason: Message['failureReason']): string {
  return i18n.t(`chat:failureReasons.${reason ?? 'provider_rejected'}`);
}

/** Why the server or the device refused an outbox item. */
export function getRefusalText(errorCode: string): string {
  return i18n.t(`chat:refusals.${errorCode}`, { defaultValue: getErrorCodeMessage(errorCode) });
}
