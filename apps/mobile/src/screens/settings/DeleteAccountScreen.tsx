import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountApi } from '@/api/accountApi';
import { useSignOut } from '@/auth';
import {
  Banner,
  Button,
  EmptyState,
  FormScreen,
  FormTextField,
  PanelSkeleton,
  QueryView,
  Screen,
  StackHeader,
  useConfirm,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { accountDeletionSchema } from '@/settings';
import { useMembers, useSession } from '@/state';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings');
  const ownId = useSession().member.id;
  const membersQuery = useMembers();
  const teammates = membersQuery.data?.filter(({ id }) => id !== ownId);

  if (teammates?.length === 0) {
    return <DeletionForm scope="workspace" />;
  }
  if (teammates?.some(({ role }) => role === 'owner')) {
    return <DeletionForm scope="account" />;
  }
  return (
    <Screen header={<StackHeader title={t('deletion.title')} />}>
      <QueryView query={membersQuery} skeleton={<PanelSkeleton heights={[96, 64]} />}>
        {() => (
          <EmptyState
            isCompact
            icon={ShieldCheck}
            title={t('deletion.lastOwnerTitle')}
            message={t('deletion.lastOwnerMessage')}
            action={{ label: t('deletion.openTeam'), onPress: () => navigation.navigate('Team') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** The only member's account takes the whole workspace with it. */
function DeletionForm({ scope }: { scope: 'account' | 'workspace' }) {
  const { t } = useTranslation('settings');
  const business = useSession().workspace.name;
  const confirm = useConfirm();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });

  const submitForm = form.handleSubmit(async ({ password }) => {
    const isConfirmed = await confirm({
      title: t(`deletion.${scope}.question`, { business }),
      message: t('deletion.irreversible'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await accountApi.deleteAccount({ password, deleteWorkspace: scope === 'workspace' });
      await signOut();
    } catch (error) {
      applyApiError(form, error, 'settings');
    }
  });

  return (
    <FormScreen
      header={<StackHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="danger"
          label={t(`deletion.${scope}.submit`)}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={t(`deletion.${scope}.consequence`, { business })}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('deletion.password')}
        secureTextEntry
        autoComplete="current-password"
      />
      <FormError control={form.control} />
    </FormScreen>
  );
}
