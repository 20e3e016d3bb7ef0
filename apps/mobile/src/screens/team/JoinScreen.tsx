import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { teamApi } from '@/api/teamApi';
import { useStartSession } from '@/auth';
import { Button, FormScreen, FormTextField, StackHeader, useDiscardPrompt } from '@/design';
import { applyApiError, FormError } from '@/forms';
import { FormIntro } from '@/forms/FormIntro';
import type { ScreenProps } from '@/navigation';
import { joinSchema } from '@/team';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation(['team', 'auth']);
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
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth:signUp.displayName')}
        placeholder={t('auth:signUp.displayNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth:email')}
        placeholder={t('auth:emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth:password')}
        hint={t('auth:signUp.passwordHint')}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}
