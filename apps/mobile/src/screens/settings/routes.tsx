import Settings from 'lucide-react-native/icons/settings';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { BackgroundNotifications } from '@/settings';
import { AccountNameScreen } from './AccountNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  AccountName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  ForgotPassword: undefined;
  ResetPassword: { email: string };
};

export const settingsRoutes: AreaRoutes = {
  screens: {
    Settings: { component: SettingsScreen, path: 'settings' },
    AccountName: { component: AccountNameScreen, path: 'settings/name' },
    ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
    DeleteAccount: { component: DeleteAccountScreen, path: 'settings/deletion' },
  },
  signedOutScreens: {
    ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password' },
    ResetPassword: { component: ResetPasswordScreen },
  },
  moreEntries: [
    {
      route: 'Settings',
      section: 'account',
      icon: Settings,
      getTitle: () => i18n.t('settings:title'),
      getSubtitle: () => i18n.t('settings:subtitle'),
    },
  ],
  services: [BackgroundNotifications],
};
