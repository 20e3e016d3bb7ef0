import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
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
} from '@/design';
import type { ScreenProps } from '@/navigation';
import { NotificationSettings, SignOutButton } from '@/settings';
import { updatePreferences, usePreferences, useSession } from '@/state';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { member } = useSession();
  const themePreference = usePreferences(preferences => preferences.themePreference);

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
          <ListRow
            icon={CalendarSync}
            title={t('googleCalendar.title')}
            subtitle={t('googleCalendar.subtitle')}
            onPress={() => navigation.navigate('GoogleCalendar')}
          />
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
        <SignOutButton />
        <Button
          variant="dangerLink"
          label={t('deletion.open')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollContent>
    </Screen>
  );
}
