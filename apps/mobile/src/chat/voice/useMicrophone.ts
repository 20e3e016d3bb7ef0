import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/design';
import { useNative } from '@/native';

export function useMicrophone() {
  const { t } = useTranslation('chat');
  const { permissions } = useNative();
  const confirm = useConfirm();
  const showToast = useToast();
  // Refetches when the app returns from the system settings.
  const statusQuery = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: () => permissions.check('microphone'),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });

  /** Returns true only if the permission was already granted: a prompt interrupts the press. */
  async function ensurePermission(): Promise<boolean> {
    if ((await permissions.check('microphone')) === 'granted') {
      return true;
    }
    const status = await permissions.request('microphone');
    void statusQuery.refetch();
    if (status === 'granted') {
      showToast({ message: t('voice.holdHint') });
      return false;
    }
    const opensSettings = await confirm({
      title: t('voice.permission.title'),
      message: t('voice.permission.message'),
      confirmLabel: t('voice.permission.openSettings'),
      cancelLabel: t('voice.permission.notNow'),
    });
    if (opensSettings) {
      await permissions.openSettings();
    }
    return false;
  }

  return { isBlocked: statusQuery.data === 'blocked', ensurePermission };
}
