import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Deal, Stage } from '@/api/generated';
import { FormContactField } from '@/contacts/FormContactField';
import {
  Button,
  FormDateField,
  FormMoneyField,
  FormScreen,
  FormSelectField,
  FormTextField,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import { useMemberOptions } from '@/forms/useMemberOptions';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/state';
import { useIsRestrictedAgent } from '@/team/visibility';
import { useSaveDeal } from './mutations';
import { dealFormSchema } from './schemas';
import { getStageOptions } from './stageOptions';

interface DealFormProps {
  header: ReactNode;
  stages: readonly Stage[];
  deal?: Deal;
  contactId?: string;
}

export function DealForm({ header, stages, deal, contactId = '' }: DealFormProps) {
  const { t } = useTranslation(['pipeline', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { member } = useSession();
  const isRestricted = useIsRestrictedAgent();
  // The deal as it was when the form opened, which a teammate's live edit does not replace.
  const [original] = useState(deal);
  const saveDeal = useSaveDeal(original);
  const ownerOptions = useMemberOptions(original?.ownerId);
  const form = useForm({
    resolver: zodResolver(dealFormSchema),
    defaultValues: {
      contactId: original?.contactId ?? contactId,
      title: original?.title ?? '',
      amountCOP: original?.amountCOP ?? null,
      stageId: original?.stageId ?? stages[0]?.id,
      expectedClose: original?.expectedClose ?? null,
      ownerId: original?.ownerId ?? member.id,
      notes: original?.notes ?? '',
    },
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      const { ownerId } = await saveDeal.mutateAsync(values);
      allowLeave();
      // The detail screen below can no longer load a deal that went to a teammate.
      navigation.pop(original && isRestricted && ownerId !== member.id ? 2 : 1);
      showToast({ message: t(original ? 'deal.saved' : 'deal.created'), tone: 'success' });
    } catch (error) {
      applyApiError(form, error, 'pipeline');
    }
  });

  const footer = (
    <>
      <FormError reportsFieldErrors control={form.control} onRetry={submitForm} />
      <Button
        label={original ? t('common:save') : t('deal.create')}
        isBusy={form.formState.isSubmitting}
        requiresNetwork
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <FormContactField control={form.control} name="contactId" />
      <FormTextField
        control={form.control}
        name="title"
        label={t('deal.title')}
        placeholder={t('deal.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amountCOP')}
      />
      <FormMoneyField
        control={form.control}
        name="amountCOP"
        label={t('deal.amount')}
        placeholder={t('deal.amountPlaceholder')}
      />
      <FormSelectField
        control={form.control}
        name="stageId"
        label={t('deal.stage')}
        options={getStageOptions(stages)}
      />
      <FormDateField
        control={form.control}
        name="expectedClose"
        mode="date"
        label={t('deal.expectedClose')}
        placeholder={t('deal.noDate')}
        isClearable
      />
      <FormSelectField
        control={form.control}
        name="ownerId"
        label={t('deal.owner')}
        options={ownerOptions}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('deal.notes')}
        placeholder={t('deal.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
