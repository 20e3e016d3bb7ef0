import { useTranslation } from 'react-i18next';
import { campaignsApi } from '@/api/campaignsApi';
import type { Campaign } from '@/api/generated';
import { getChannelName } from '@/conversations';
import { useConfirm } from '@/design';
import { useTimeZone } from '@/format';
import { formatContactCount, formatInlineTime } from './labels';

/** Returns a function that states who receives the campaign and when, and asks to go ahead. */
export function useConfirmLaunch(): (campaign: Campaign) => Promise<boolean> {
  const { t } = useTranslation('campaigns');
  const confirm = useConfirm();
  const timeZone = useTimeZone();
  return async ({ channelId, channelKind, segmentTags, scheduledAt }) => {
    const audience = await campaignsApi.getAudience({ channelId, segmentTags, scheduledAt });
    const timing = scheduledAt || audience.isDelayed ? 'later' : 'now';
    const values = {
      contacts: formatContactCount(audience.recipientCount),
      channel: getChannelName(channelKind),
      time: formatInlineTime(audience.sendsAt, timeZone),
    };
    const costNote = channelKind === 'whatsapp' ? ` ${t('launch.whatsappCost')}` : '';
    return confirm({
      title: t(`launch.${timing}.title`, values),
      message: t(`launch.${timing}.message`, values) + costNote,
      confirmLabel: t(`launch.${timing}.confirm`),
    });
  };
}
