import Scale from 'lucide-react-native/icons/scale';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Channel } from '@/api/generated';
import { Banner, FormDateField, SelectField } from '@/design';
import { formatNumber, useNow, useTimeZone } from '@/format';
import { formatInlineTime } from '../labels';
import { useAudience } from '../queries';
import type { CampaignForm } from './campaignForm';

// One more than the server's five minutes, so that the earliest choice is still valid on saving.
const MIN_LEAD_MS = 6 * 60 * 1000;
const MAX_LEAD_MS = 365 * 24 * 60 * 60 * 1000;
const DAILY_LIMITS = { whatsapp: [250, 2000, 10_000, 100_000], email: [400, 1800, 10_000] };

interface ScheduleFieldsProps {
  form: CampaignForm;
  channel: Channel;
}

export function ScheduleFields({ form: { control }, channel: { id, kind } }: ScheduleFieldsProps) {
  const { t } = useTranslation('campaigns');
  const timeZone = useTimeZone();
  const now = useNow();
  const [segmentTags, scheduledAt] = useWatch({ control, name: ['segmentTags', 'scheduledAt'] });
  const { field: limitField } = useController({ control, name: 'dailyLimit' });
  const { data: audience } = useAudience({ channelId: id, segmentTags, scheduledAt });
  const dailyLimit =
    limitField.value === undefined ? audience?.defaultDailyLimit : limitField.value;
  const dayCount = audience && dailyLimit ? Math.ceil(audience.recipientCount / dailyLimit) : 1;

  function getLimitOptions(limits: number[]) {
    return [...new Set([...limits, dailyLimit ?? null, null])].map(value => ({
      value,
      label: value ? t('editor.perDay', { limit: formatNumber(value) }) : t('editor.noLimit'),
    }));
  }

  return (
    <>
      <FormDateField
        isClearable
        control={control}
        name="scheduledAt"
        mode="datetime"
        label={t('editor.schedule')}
        placeholder={t('editor.asSoonAsPossible')}
        hint={t('editor.scheduleHint')}
        minimumDate={new Date(now + MIN_LEAD_MS)}
        maximumDate={new Date(now + MAX_LEAD_MS)}
      />
      {audience?.isDelayed && (
        <Banner
          tone="warning"
          icon={Scale}
          message={t('editor.delayed', { time: formatInlineTime(audience.sendsAt, timeZone) })}
        />
      )}
      {(kind === 'whatsapp' || kind === 'email') && (
        <SelectField
          label={t('editor.dailyLimit')}
          hint={t(`editor.dailyLimitHints.${kind}`)}
          options={getLimitOptions(DAILY_LIMITS[kind])}
          value={dailyLimit}
          onChange={limitField.onChange}
        />
      )}
      {dayCount > 1 && <Banner message={t('editor.spreadOverDays', { dayCount })} />}
    </>
  );
}
