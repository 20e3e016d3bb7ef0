import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/auth';
import { Button, useConfirm } from '@/design';
import { useOutboxCount } from '@/outbox';

/** Asks for confirmation first, with the count of unsent messages that would be lost. */
export function SignOutButton() {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const unsentCount = useOutboxCount();
  const signOut = useMutation({ mutationFn: useSignOut() });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t('signOut.label')}
      isBusy={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
