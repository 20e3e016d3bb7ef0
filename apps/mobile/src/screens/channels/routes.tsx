import Plug from 'lucide-react-native/icons/plug';
import type { ChatChannelKind } from '@/api/channelsApi';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { ChannelDetailScreen } from './ChannelDetailScreen';
import { ChannelsScreen } from './ChannelsScreen';
import { ChannelTokenScreen } from './ChannelTokenScreen';
import { TemplateFormScreen } from './TemplateFormScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type ChannelsParamList = {
  Channels: undefined;
  ChannelDetail: { kind: ChatChannelKind };
  ChannelToken: { kind: ChatChannelKind };
  Templates: undefined;
  TemplateForm: undefined;
};

export const channelsRoutes: AreaRoutes = {
  screens: {
    Channels: { component: ChannelsScreen, path: 'channels', role: 'owner' },
    ChannelDetail: { component: ChannelDetailScreen, path: 'channels/:kind', role: 'owner' },
    ChannelToken: { component: ChannelTokenScreen, role: 'owner' },
    Templates: { component: TemplatesScreen, path: 'templates', role: 'owner' },
    TemplateForm: { component: TemplateFormScreen, path: 'templates/new', role: 'owner' },
  },
  moreEntries: [
    {
      route: 'Channels',
      section: 'business',
      icon: Plug,
      role: 'owner',
      getTitle: () => i18n.t('channels:title'),
      getSubtitle: () => i18n.t('channels:subtitle'),
    },
  ],
};
