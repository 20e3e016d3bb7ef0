import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountApi } from '@/api/accountApi';
import { useStartSession } from '@/auth';
import {
  Button,
  FormScreen,
  FormTextField,
  StackHeader,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import { FormIntro } from '@/forms/FormIntro';
import type { ScreenProps } from '@/navigation';
import { resetConfirmationSchema } from '@/settings';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation(['settings', 'auth']);
  const showToast = useToast();
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  useDiscardPrompt(form.formState.isDirty);

  const resendCode = useMutation({
    mutationFn: () => accountApi.requestPasswordReset({ email }),
    onSuccess: () => showToast({ message: t('reset.resent') }),
    onError: error => applyApiError(form, error, 'settings'),
  });

  const submitForm = form.handleSubmit(async values => {
    try {
      await startSession(await accountApi.resetPassword({ email, ...values }));
    } catch (error) {
      applyApiError(form, error, 'settings');
    }
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t('reset.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntro title={t('reset.codeTitle')} message={t('reset.codeMessage', { email })} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password.new')}
        hint={t('auth:signUp.passwordHint')}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} />
      <Button
        variant="link"
        label={t('reset.resend')}
        isBusy={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </FormScreen>
  );
}
