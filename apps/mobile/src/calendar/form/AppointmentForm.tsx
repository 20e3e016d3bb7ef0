import { zodResolver } from '@hookform/resolvers/zod';
import { addMinutes, isPast } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Appointment, Branch } from '@/api/generated';
import { FormContactField } from '@/contacts/FormContactField';
import {
  Banner,
  Button,
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormSelectField,
  FormTextField,
  Row,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { formatMinutes, formatTime, useTimeZone } from '@/format';
import { applyApiError, FormError } from '@/forms';
import { useMemberOptions } from '@/forms/useMemberOptions';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/state';
import { useIsRestrictedAgent } from '@/team/visibility';
import { APPOINTMENT_TYPES } from '../labels';
import { useSaveAppointment } from '../mutations';
import { ReminderField } from './ReminderField';
import { useOverlapWarning } from './useOverlapWarning';
import {
  appointmentFormSchema,
  buildDefaultValues,
  buildRequest,
  getStart,
  listDurations,
  type AppointmentPreset,
} from './values';

interface AppointmentFormProps {
  header: ReactNode;
  branches: readonly Branch[];
  appointment?: Appointment;
  preset: AppointmentPreset;
}

export function AppointmentForm({ header, branches, appointment, preset }: AppointmentFormProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const timeZone = useTimeZone();
  const { member } = useSession();
  const isRestricted = useIsRestrictedAgent();
  // The appointment as it was when the form opened, which a live update does not replace.
  const [original] = useState(appointment);
  const saveAppointment = useSaveAppointment(original);
  const memberOptions = useMemberOptions(original?.memberId);
  const form = useForm({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: buildDefaultValues(
      original,
      { ...preset, memberId: preset.memberId ?? member.id, branchId: branches[0]?.id ?? null },
      timeZone,
    ),
  });
  const { control } = form;
  const isRescheduling = Boolean(original && preset.start);
  const allowLeave = useDiscardPrompt(form.formState.isDirty || isRescheduling);

  const [day, time, durationMin, memberId] = form.watch(['day', 'time', 'durationMin', 'memberId']);
  const start = getStart(day, time, timeZone).toISOString();
  const end = addMinutes(start, durationMin).toISOString();
  const savedId = original?.id ?? saveAppointment.data?.id;
  const overlapWarning = useOverlapWarning({ start, end, memberId }, savedId);

  const submitForm = form.handleSubmit(async values => {
    try {
      const { id } = await saveAppointment.mutateAsync(buildRequest(values, timeZone));
      const isHidden = isRestricted && values.memberId !== member.id;
      allowLeave();
      // The detail screen below can no longer load an appointment that went to a teammate.
      navigation.pop(original && isHidden ? 2 : 1);
      const viewAction = {
        label: t('form.view'),
        onPress: () => navigation.navigate('AppointmentDetail', { appointmentId: id }),
      };
      showToast({
        message: t(original ? 'form.saved' : 'form.created'),
        tone: 'success',
        action: original || isHidden ? undefined : viewAction,
      });
    } catch (error) {
      applyApiError(form, error, 'calendar');
    }
  });

  const saveLabel = original ? t('common:save') : t('form.create');
  const footer = (
    <>
      <FormError reportsFieldErrors control={control} onRetry={submitForm} />
      {overlapWarning && <Banner tone="warning" message={overlapWarning} />}
      <Button
        label={overlapWarning ? t('form.saveAnyway') : saveLabel}
        isBusy={form.formState.isSubmitting}
        requiresNetwork
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <FormChoiceField
        control={control}
        name="type"
        label={t('form.type')}
        options={APPOINTMENT_TYPES.map(value => ({ value, label: t(`types.${value}`) }))}
      />
      <FormContactField control={control} name="contactId" />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      <Row align="flex-start" gap="md" wrap>
        <FormDateField
          control={control}
          name="day"
          mode="date"
          label={t('form.day')}
          hint={isPast(end) ? t('form.inThePast') : undefined}
          containerStyle={styles.halfField}
        />
        <FormDateField
          control={control}
          name="time"
          mode="time"
          minuteInterval={5}
          label={t('form.time')}
          containerStyle={styles.halfField}
        />
      </Row>
      <FormSelectField
        control={control}
        name="durationMin"
        label={t('form.duration')}
        hint={t('form.endsAt', { time: formatTime(end, timeZone) })}
        options={listDurations(durationMin).map(value => ({ value, label: formatMinutes(value) }))}
      />
      <ReminderField control={control} start={start} />
      <FormSelectField
        control={control}
        name="memberId"
        label={t('form.member')}
        options={memberOptions}
      />
      {branches.length > 0 && (
        <FormSelectField
          control={control}
          name="branchId"
          label={t('form.branch')}
          options={[
            ...branches.map(({ id, name, address }) => ({
              value: id,
              label: name,
              description: address,
            })),
            { value: null, label: t('form.noBranch') },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  halfField: { flexGrow: 1, flexBasis: 130 },
});
