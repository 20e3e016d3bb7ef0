import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { authApi } from '@/api/authApi';
import { AccountFields, signUpSchema, useStartSession } from '@/auth';
import { Button, FormScreen, FormTextField, StackHeader, useDiscardPrompt } from '@/design';
import { applyApiError, FormError } from '@/forms';
import { FormIntro } from '@/forms/FormIntro';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { workspaceName: '', displayName: '', email: '', password: '' },
  });
  useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      await startSession(await authApi.signUp(values));
    } catch (error) {
      applyApiError(form, error, 'auth');
    }
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t('signUp.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntro title={t('signUp.title')} message={t('signUp.subtitle')} />
      <FormTextField
        control={form.control}
        name="workspaceName"
        label={t('signUp.workspaceName')}
        placeholder={t('signUp.workspaceNamePlaceholder')}
        autoCapitalize="words"
        textContentType="organizationName"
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
