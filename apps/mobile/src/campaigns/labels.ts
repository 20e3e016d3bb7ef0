import type { Campaign } from '@/api/generated';
import type { Tone } from '@/design';
import { formatDateTime, formatDay } from '@/format';
import { i18n } from '@/i18n';

export const STATUS_TONES: Record<Campaign['status'], Tone> = {
  draft: 'neutral',
  scheduled: 'warning',
  sending: 'accent',
  paused: 'warning',
  done: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export function isEditable({ status }: Campaign): boolean {
  return status === 'draft' || status === 'scheduled';
}

export function getRecipientCount({ counts }: Campaign): number {
  return counts.pending + counts.sent + counts.failed;
}

/** `1.250 contactos` */
export function formatContactCount(count: number): string {
  return i18n.t('campaigns:contactCount', { count });
}

/** A date and time for the middle of a sentence: `mañana, 7:00 a. m.` or `el mar 12 ene, …` */
export function formatInlineTime(time: string, timeZone: string): string {
  const text = formatDateTime(time, timeZone).toLowerCase();
  const isRelativeDay = !/\d/.test(formatDay(time, timeZone));
  return isRelativeDay ? text : i18n.t('campaigns:onDate', { date: text });
}

/** `Frecuente, Suba · Hoy, 9:00 a. m.` */
export function describeCampaign(campaign: Campaign, timeZone: string): string {
  const segment = campaign.segmentTags.join(', ') || i18n.t('campaigns:allContacts');
  const time = campaign.startedAt ?? campaign.sendsAt;
  return time ? `${segment} · ${formatDateTime(time, timeZone)}` : segment;
}
