import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Column, FormSwitchField } from '@/design';
import { useReminderPreview } from '../queries';
import type { AppointmentFormValues } from './values';

interface ReminderFieldProps {
  control: Control<AppointmentFormValues>;
  start: string;
}

/** The reminder switch, with the reason when the reminders could not be sent. */
export function ReminderField({ control, start }: ReminderFieldProps) {
  const { t } = useTranslation('calendar');
  const [contactId, remind] = useWatch({ control, name: ['contactId', 'remind'] });
  const preview = useReminderPreview(remind && contactId ? { contactId, start } : null).data;
  return (
    <Column gap="sm">
      <FormSwitchField
        control={control}
        name="remind"
        label={t('form.remind')}
        hint={t(preview?.dueTimes.length === 1 ? 'form.remindOnceHint' : 'form.remindHint')}
      />
      {preview?.problem && (
        <Banner tone="warning" message={t(`reminders.problems.${preview.problem}`)} />
      )}
    </Column>
  );
}
