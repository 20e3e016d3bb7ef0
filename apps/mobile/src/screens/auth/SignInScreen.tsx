import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { authApi } from '@/api/authApi';
import { EMAIL_INPUT_PROPS, signInSchema, useStartSession } from '@/auth';
import { Banner, Button, Column, FormScreen, FormTextField, Logo, spacing, Text } from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { useSessionStore } from '@/state/sessionStore';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const startSession = useStartSession();
  const hasExpired = useSessionStore(state => state.hasExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = form.handleSubmit(async values => {
    try {
      await startSession(await authApi.logIn(values));
    } catch (error) {
      applyApiError(form, error, 'auth');
    }
  });

  return (
    <FormScreen contentStyle={styles.content}>
      <Column gap="sm" style={styles.brand}>
        <Logo size={64} />
        <Text variant="amount" role="heading" style={styles.appName}>
          {t('appName')}
        </Text>
        <Text variant="message" color="textMuted">
          {t('tagline')}
        </Text>
      </Column>
      {hasExpired && <Banner message={t('signIn.expired')} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap="xs">
        <FormTextField
          control={form.control}
          name="password"
          label={t('password')}
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword')}
          style={styles.forgotPassword}
        />
      </Column>
      <FormError control={form.control} onRetry={submitForm} />
      <Button
        label={t('signIn.submit')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Column gap="xs" justify="flex-end" style={styles.alternatives}>
        <Button
          variant="secondary"
          label={t('signIn.createWorkspace')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="muted"
          label={t('signIn.join')}
          onPress={() => navigation.navigate('Join')}
        />
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxxl },
  brand: { marginVertical: spacing.md },
  appName: { marginTop: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
  alternatives: { flexGrow: 1, marginTop: spacing.lg },
});
