import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Divider, Panel, SwitchField, Text } from '@/design';
import { useNative } from '@/native';
import { updatePreferences, usePreferences } from '@/state';

export function NotificationSettings() {
  const { t } = useTranslation('settings');
  const { foregroundService, permissions, push } = useNative();
  const { notificationsEnabled, backgroundNotificationsEnabled } = usePreferences();
  // Never fresh, so that it is checked again on return from the system settings.
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  const isRefused = permission.data !== undefined && permission.data !== 'granted';

  async function changeNotifications(isEnabled: boolean) {
    updatePreferences({ notificationsEnabled: isEnabled });
    if (isEnabled) {
      await push.register();
      await permission.refetch();
    }
  }

  return (
    <>
      {notificationsEnabled && isRefused && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('notifications.refused')}
          action={{
            label: t('notifications.openSettings'),
            onPress: () => void permissions.openSettings(),
          }}
        />
      )}
      <Panel>
        <Column>
          <SwitchField
            label={t('notifications.messages')}
            hint={t('notifications.messagesHint')}
            value={notificationsEnabled}
            onChange={isEnabled => void changeNotifications(isEnabled)}
          />
          <Divider />
          {foregroundService.availability === 'available' ? (
            <SwitchField
              label={t('notifications.background')}
              hint={t('notifications.backgroundHint')}
              value={notificationsEnabled && backgroundNotificationsEnabled}
              disabled={!notificationsEnabled}
              onChange={value => updatePreferences({ backgroundNotificationsEnabled: value })}
            />
          ) : (
            <Text variant="caption" color="textMuted">
              {t('notifications.foregroundOnly')}
            </Text>
          )}
        </Column>
      </Panel>
    </>
  );
}
