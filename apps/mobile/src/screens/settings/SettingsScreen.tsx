import { useMutation } from '@tanstack/react-query';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/auth';
import {
  Avatar,
  Button,
  ListPanel,
  ListRow,
  Screen,
  ScrollContent,
  SectionLabel,
  SegmentedControl,
  StackHeader,
  useConfirm,
} from '@/design';
import { useHasRoute, type ScreenProps } from '@/navigation';
import { NotificationSettings } from '@/settings';
import { updatePreferences, usePreferences, useSession } from '@/state';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { member } = useSession();
  const confirm = useConfirm();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const themePreference = usePreferences(preferences => preferences.themePreference);
  const hasGoogleCalendar = useHasRoute('GoogleCalendar');

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScrollContent>
        <ListPanel>
          <ListRow
            leading={<Avatar name={member.displayName} size={38} />}
            title={member.displayName}
            subtitle={member.email}
            onPress={() => navigation.navigate('AccountName')}
          />
          <ListRow
            icon={KeyRound}
            title={t('password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {hasGoogleCalendar && (
            <ListRow
              icon={CalendarSync}
              title={t('googleCalendar.title')}
              subtitle={t('googleCalendar.subtitle')}
              onPress={() => navigation.navigate('GoogleCalendar')}
            />
          )}
        </ListPanel>
        <SectionLabel>{t('theme.title')}</SectionLabel>
        <SegmentedControl
          options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={themePreference}
          onChange={value => updatePreferences({ themePreference: value })}
        />
        <SectionLabel>{t('notifications.title')}</SectionLabel>
        <NotificationSettings />
        <SectionLabel>{t('account')}</SectionLabel>
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('signOut.label')}
          isBusy={signOut.isPending}
          onPress={confirmSignOut}
        />
        <Button
          variant="dangerLink"
          label={t('deletion.open')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollContent>
    </Screen>
  );
}
