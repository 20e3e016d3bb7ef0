import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStyleFormValues, SCHEDULES, styleSchema, useUpdateAssistantConfig } from '@/assistant';
import {
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormSwitchField,
  Row,
  SectionLabel,
} from '@/design';
import { formatMinutes } from '@/format';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

const TONES = ['warm', 'formal'] as const;
const ADDRESS_FORMS = ['tu', 'usted', 'vos'] as const;
const DURATIONS_MINUTES = [15, 20, 30, 45, 60, 90, 120];

export function StyleScreen({ route }: ScreenProps<'AssistantStyle'>) {
  const { t } = useTranslation('assistant');
  const { config } = route.params;
  const updateConfig = useUpdateAssistantConfig();
  const form = useForm({
    resolver: zodResolver(styleSchema),
    defaultValues: getStyleFormValues(config),
  });
  const { control } = form;
  const [schedule, bookingEnabled] = useWatch({ control, name: ['schedule', 'bookingEnabled'] });
  const durations = [...new Set([...DURATIONS_MINUTES, config.appointmentDurationMin])];

  return (
    <EditorScreen
      form={form}
      namespace="assistant"
      title={t('style.title')}
      onSave={values => updateConfig.mutateAsync(values)}
    >
      <FormChoiceField
        control={control}
        name="tone"
        label={t('style.tone')}
        options={TONES.map(value => ({ value, label: t(`style.tones.${value}`) }))}
      />
      <FormChoiceField
        control={control}
        name="addressForm"
        label={t('style.addressForm')}
        options={ADDRESS_FORMS.map(value => ({ value, label: t(`style.addressForms.${value}`) }))}
      />
      <FormSelectField
        control={control}
        name="schedule"
        label={t('style.schedule')}
        hint={t('style.scheduleHint')}
        options={SCHEDULES.map(value => ({ value, label: t(`style.schedules.${value}`) }))}
      />
      {schedule === 'window' && (
        <Row align="flex-start">
          {(['start', 'end'] as const).map(name => (
            <FormDateField
              key={name}
              control={control}
              name={name}
              mode="time"
              label={t(`style.${name}`)}
              containerStyle={styles.time}
            />
          ))}
        </Row>
      )}
      <SectionLabel>{t('style.appointments')}</SectionLabel>
      <FormSwitchField
        control={control}
        name="bookingEnabled"
        label={t('style.booking')}
        hint={t('style.bookingHint')}
      />
      {bookingEnabled && (
        <FormSelectField
          control={control}
          name="appointmentDurationMin"
          label={t('style.duration')}
          options={durations.map(value => ({ value, label: formatMinutes(value) }))}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });
