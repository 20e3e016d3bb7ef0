import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountApi } from '@/api/accountApi';
import { Button, FormScreen, FormTextField, StackHeader, useDiscardPrompt } from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { accountNameSchema } from '@/settings';
import { updateSession, useSession } from '@/state';

export function AccountNameScreen({ navigation }: ScreenProps<'AccountName'>) {
  const { t } = useTranslation('settings');
  const { displayName } = useSession().member;
  const form = useForm({
    resolver: zodResolver(accountNameSchema),
    defaultValues: { displayName },
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      updateSession({ member: await accountApi.updateAccount(values) });
      allowLeave();
      navigation.goBack();
    } catch (error) {
      applyApiError(form, error, 'settings');
    }
  });

  return (
    <FormScreen
      header={<StackHeader title={t('name.title')} />}
      footer={
        <Button
          label={t('name.submit')}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}
