import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/design';
import { useNative } from '@/native';
import { updatePreferences, usePreferences } from '@/state';

/** Runs Android's foreground service while its switch is on and a member is signed in. */
export function BackgroundNotifications(): null {
  const { t } = useTranslation('settings');
  const { foregroundService } = useNative();
  const showToast = useToast();
  const isEnabled = usePreferences(
    preferences => preferences.notificationsEnabled && preferences.backgroundNotificationsEnabled,
  );

  useEffect(() => {
    if (!isEnabled || foregroundService.availability === 'unavailable') {
      return;
    }
    const notice = { title: t('notifications.serviceTitle'), body: t('notifications.serviceBody') };
    const started = foregroundService.start(notice).catch(() => {
      updatePreferences({ backgroundNotificationsEnabled: false });
      showToast({ message: t('notifications.serviceFailed'), tone: 'danger' });
    });
    return () => void started.then(() => foregroundService.stop());
  }, [foregroundService, isEnabled, showToast, t]);

  return null;
}
