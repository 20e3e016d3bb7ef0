import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import type { Appointment, Reminder } from '@/api/generated';
import { Badge, Banner, ListPanel, ListRow, SectionLabel, Text } from '@/design';
import { formatDateTime, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';

const STATE_TONES = {
  none: 'neutral',
  scheduled: 'accent',
  sent: 'success',
  failed: 'danger',
} as const;

export function ReminderList({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation(['calendar', 'chat']);
  const { reminders, remind } = appointment;
  const failure = reminders.filter(reminder => reminder.state === 'failed').pop();
  return (
    <>
      <SectionLabel>{t('reminders.title')}</SectionLabel>
      {reminders.length === 0 ? (
        <Text color="textMuted">
          {t(remind ? 'reminders.problems.time_passed' : 'reminders.off')}
        </Text>
      ) : (
        <ListPanel>
          {reminders.map(reminder => (
            <ReminderRow key={reminder.leadMin} reminder={reminder} />
          ))}
        </ListPanel>
      )}
      {failure?.problem && (
        <Banner tone="danger" message={t(`reminders.problems.${failure.problem}`)} />
      )}
      {failure?.failureReason && (
        <Banner tone="danger" message={t(`chat:failureReasons.${failure.failureReason}`)} />
      )}
    </>
  );
}

function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const { conversationId, state } = reminder;
  return (
    <ListRow
      icon={Bell}
      tone={state === 'sent' ? 'success' : 'neutral'}
      title={t('reminders.lead', { count: reminder.leadMin / 60 })}
      subtitle={formatDateTime(reminder.dueAt, timeZone)}
      trailing={<Badge label={t(`reminders.states.${state}`)} tone={STATE_TONES[state]} />}
      onPress={conversationId ? () => navigation.push('Chat', { conversationId }) : undefined}
    />
  );
}
