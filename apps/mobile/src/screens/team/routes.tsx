import Users from 'lucide-react-native/icons/users';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { InviteScreen } from './InviteScreen';
import { JoinScreen } from './JoinScreen';
import { TeamScreen } from './TeamScreen';

export type TeamParamList = {
  Team: undefined;
  Invite: undefined;
  Join: { code?: string } | undefined;
};

export const teamRoutes: AreaRoutes = {
  screens: {
    Team: { component: TeamScreen, path: 'team', role: 'owner' },
    Invite: { component: InviteScreen, path: 'team/invite', role: 'owner' },
  },
  signedOutScreens: { Join: { component: JoinScreen, path: 'join' } },
  moreEntries: [
    {
      route: 'Team',
      section: 'business',
      icon: Users,
      getTitle: () => i18n.t('team:title'),
      getSubtitle: () => i18n.t('team:subtitle'),
      role: 'owner',
    },
  ],
};
