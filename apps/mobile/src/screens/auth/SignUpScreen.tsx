import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { authApi } from '@/api/authApi';
import { signUpSchema, useStartSession } from '@/auth';
import {
  Button,
  Column,
  FormScreen,
  FormTextField,
  StackHeader,
  Text,
  useDiscardPrompt,
} from '@/design';
import { applyApiError, FormError } from '@/forms';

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
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('signUp.title')}
        </Text>
        <Text variant="message" color="textMuted">
          {t('signUp.subtitle')}
        </Text>
      </Column>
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
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('signUp.displayName')}
        placeholder={t('signUp.displayNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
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
        label={t('password')}
        hint={t('signUp.passwordHint')}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}
