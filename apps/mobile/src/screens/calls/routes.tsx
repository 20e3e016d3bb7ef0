import Phone from 'lucide-react-native/icons/phone';

import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';

import { CallDetailScreen } from './CallDetailScreen';
import { CallSettingsScreen } from './CallSettingsScreen';
import { CallsScreen } from './CallsScreen';

export type CallsParamList = {
  Calls: undefined;
  CallDetail: { callId: string };
  CallSettings: undefined;
};

export const callsRoutes: AreaRoutes = {
  screens: {
    Calls: { component: CallsScreen, path: 'calls' },
    CallDetail: { component: CallDetailScreen, path: 'call/:callId' },
    CallSettings: { component: CallSettingsScreen, path: 'calls/settings', role: 'owner' },
  },
  moreEntries: [
    {
      route: 'Calls',
      section: 'automation',
      icon: Phone,
      getTitle: () => i18n.t('calls:title'),
      getSubtitle: () => i18n.t('calls:subtitle'),
    },
  ],
};
