import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormChoiceField,
  FormScreen,
  FormTextField,
  StackHeader,
  useDiscardPrompt,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import { FormIntro } from '@/forms/FormIntro';
import type { ScreenProps } from '@/navigation';
import { InvitationCard, invitationSchema, useCreateInvitation } from '@/team';

const ROLES = ['agent', 'owner'] as const;

export function InviteScreen({ navigation }: ScreenProps<'Invite'>) {
  const { t } = useTranslation('team');
  const { mutateAsync: createInvitation, data: invitation } = useCreateInvitation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { name: '', role: 'agent' as const },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  useDiscardPrompt(form.formState.isDirty && !invitation);

  const submitForm = form.handleSubmit(async values => {
    try {
      await createInvitation(values);
    } catch (error) {
      applyApiError(form, error, 'team');
    }
  });

  if (invitation) {
    return (
      <FormScreen
        header={<StackHeader />}
        footer={
          <Button
            variant="secondary"
            label={t('invite.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <FormIntro
          title={t('invite.createdTitle', { name: invitation.name })}
          message={t('invite.createdMessage')}
        />
        <InvitationCard invitation={invitation} />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t('invite.submit')}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <FormIntro title={t('invite.title')} message={t('invite.message')} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('invite.name')}
        placeholder={t('invite.namePlaceholder')}
        autoCapitalize="words"
      />
      <FormChoiceField
        control={form.control}
        name="role"
        label={t('invite.role')}
        hint={t(`roleDescriptions.${role}`)}
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
      />
      <FormError control={form.control} onRetry={submitForm} />
    </FormScreen>
  );
}
