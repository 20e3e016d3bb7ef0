import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { teamApi } from '@/api/teamApi';
import { AccountFields, useStartSession } from '@/auth';
import { Button, FormScreen, FormTextField, StackHeader, useDiscardPrompt } from '@/design';
import { applyApiError, FormError } from '@/forms';
import { FormIntro } from '@/forms/FormIntro';
import type { ScreenProps } from '@/navigation';
import { joinSchema } from '@/team';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation('team');
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    values: { code: route.params?.code ?? '', displayName: '', email: '', password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      await startSession(await teamApi.joinWorkspace(values));
    } catch (error) {
      applyApiError(form, error, 'team');
    }
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t('join.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntro title={t('join.title')} message={t('join.message')} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('invitation.code')}
        placeholder={t('join.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormProvider {...form}>
        <AccountFields onSubmit={submitForm} />
      </FormProvider>
      <FormError control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}
