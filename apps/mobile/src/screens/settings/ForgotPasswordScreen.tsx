import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountApi } from '@/api/accountApi';
import { EMAIL_INPUT_PROPS } from '@/auth';
import { Button, FormScreen, FormTextField, StackHeader } from '@/design';
import { applyApiError, FormError } from '@/forms';
import { FormIntro } from '@/forms/FormIntro';
import type { ScreenProps } from '@/navigation';
import { resetRequestSchema } from '@/settings';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await accountApi.requestPasswordReset({ email });
      navigation.navigate('ResetPassword', { email });
    } catch (error) {
      applyApiError(form, error, 'settings');
    }
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button label={t('reset.send')} isBusy={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntro title={t('reset.requestTitle')} message={t('reset.requestMessage')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth:email')}
        placeholder={t('auth:emailPlaceholder')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}
