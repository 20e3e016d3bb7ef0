import type { Template } from '@/api/generated';
import { capitalize } from '@/format';
import { i18n } from '@/i18n';

function convertToWords(identifier: string): string {
  return capitalize(identifier.replaceAll('_', ' '));
}

export function formatTemplateName(name: string): string {
  return i18n.t(`templates:names.${name}`, { defaultValue: convertToWords(name) });
}

export function getVariableLabel(variable: string): string {
  const number = /^(?:dato)?(\d+)$/.exec(variable)?.[1];
  return number
    ? i18n.t('templates:numberedVariable', { number })
    : i18n.t(`templates:variables.${variable}`, { defaultValue: convertToWords(variable) });
}

/** The review status, except that an approved template that cannot be sent is `unsupported`. */
export function getDisplayStatus({ status, canSend }: Template) {
  return status === 'approved' && !canSend ? 'unsupported' : status;
}

export const STATUS_TONES = {
  approved: 'success',
  pending: 'warning',
  rejected: 'danger',
  paused: 'warning',
  disabled: 'neutral',
  unsupported: 'neutral',
} as const;
