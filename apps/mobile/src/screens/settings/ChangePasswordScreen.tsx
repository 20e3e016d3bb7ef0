import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountApi } from '@/api/accountApi';
import {
  Button,
  FormScreen,
  FormTextField,
  StackHeader,
  Text,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { passwordChangeSchema } from '@/settings';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      await accountApi.changePassword(values);
      showToast({ message: t('password.changed'), tone: 'success' });
      allowLeave();
      navigation.goBack();
    } catch (error) {
      applyApiError(form, error, 'settings');
    }
  });

  return (
    <FormScreen
      header={<StackHeader title={t('password.title')} />}
      footer={
        <Button
          label={t('password.submit')}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('password.message')}</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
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
