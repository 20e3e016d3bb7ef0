import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '@/api/generated';
import { Banner } from '@/design';
import { useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { formatInlineTime } from './labels';

/** Says why a campaign is not advancing, and when it will. */
export function CampaignNotice({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const { status, holdReason, sendsAt, scheduledAt } = campaign;
  const time = sendsAt ? formatInlineTime(sendsAt, timeZone) : '';

  if (status === 'scheduled') {
    const isDelayed = !scheduledAt || Date.parse(sendsAt ?? scheduledAt) > Date.parse(scheduledAt);
    return (
      <Banner
        icon={Clock}
        message={t(isDelayed ? 'editor.delayed' : 'detail.scheduled', { time })}
      />
    );
  }
  if (status === 'failed') {
    return <Banner tone="danger" message={t('detail.nothingSent')} />;
  }
  if (holdReason === 'channel_unavailable') {
    const action = { label: t('detail.reconnect'), onPress: () => navigation.navigate('Channels') };
    return <Banner tone="danger" message={t('holds.channel_unavailable')} action={action} />;
  }
  return (
    holdReason && (
      <Banner tone="warning" icon={Clock} message={t(`holds.${holdReason}`, { time })} />
    )
  );
}
