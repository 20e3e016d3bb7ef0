import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FormNumberField,
  FormScreen,
  FormTextField,
  StackHeader,
  useDiscardPrompt,
} from '@/design';
import { formatPercent } from '@/format';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { DeleteStageButton } from '@/pipeline/DeleteStageButton';
import { useSaveStage } from '@/pipeline/mutations';
import { useStages } from '@/pipeline/queries';
import { stageFormSchema } from '@/pipeline/schemas';

const DEFAULT_PROBABILITY = 50;

/** Opened from the list of stages, so they are already in the cache. */
export function StageFormScreen({ route, navigation }: ScreenProps<'StageForm'>) {
  const { t } = useTranslation(['pipeline', 'common']);
  const stageId = route.params?.stageId;
  const stages = useStages().data ?? [];
  const [stage] = useState(() => stages.find(item => item.id === stageId));
  const saveStage = useSaveStage(stageId);
  const form = useForm({
    resolver: zodResolver(stageFormSchema),
    defaultValues: {
      name: stage?.name ?? '',
      probability: stage?.probability ?? DEFAULT_PROBABILITY,
    },
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  function leaveForm() {
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      await saveStage.mutateAsync(values);
      leaveForm();
    } catch (error) {
      applyApiError(form, error, 'pipeline');
    }
  });

  return (
    <FormScreen
      header={<StackHeader title={t(stage ? 'stages.editTitle' : 'stages.newTitle')} />}
      footer={
        <Button
          label={t('common:save')}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('stages.name')}
        placeholder={t('stages.namePlaceholder')}
        autoFocus={!stage}
      />
      {stage && stage.kind !== 'open' ? (
        <Banner
          message={t('stages.fixedProbability', { percent: formatPercent(stage.probability) })}
        />
      ) : (
        <FormNumberField
          control={form.control}
          name="probability"
          label={t('stages.probability')}
          hint={t('stages.probabilityHint')}
          maxLength={3}
        />
      )}
      <FormError control={form.control} onRetry={submitForm} />
      {stage && <DeleteStageButton stage={stage} stages={stages} onDeleted={leaveForm} />}
    </FormScreen>
  );
}
