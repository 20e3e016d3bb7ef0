import Megaphone from 'lucide-react-native/icons/megaphone';
import type { CampaignMetric } from '@/api/campaignsApi';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { CampaignDetailScreen } from './CampaignDetailScreen';
import { CampaignEditorScreen } from './CampaignEditorScreen';
import { CampaignRecipientsScreen } from './CampaignRecipientsScreen';
import { CampaignSalesScreen } from './CampaignSalesScreen';
import { CampaignsScreen } from './CampaignsScreen';

export type CampaignsParamList = {
  Campaigns: undefined;
  CampaignDetail: { campaignId: string };
  CampaignEditor: { campaignId?: string } | undefined;
  CampaignRecipients: { campaignId: string; metric: CampaignMetric };
  CampaignSales: { campaignId: string };
};

export const campaignsRoutes: AreaRoutes = {
  screens: {
    Campaigns: { component: CampaignsScreen, path: 'campaigns', role: 'owner' },
    CampaignDetail: {
      component: CampaignDetailScreen,
      path: 'campaigns/:campaignId',
      role: 'owner',
    },
    CampaignEditor: {
      component: CampaignEditorScreen,
      path: 'campaign-editor/:campaignId?',
      role: 'owner',
    },
    CampaignRecipients: { component: CampaignRecipientsScreen, role: 'owner' },
    CampaignSales: { component: CampaignSalesScreen, role: 'owner' },
  },
  moreEntries: [
    {
      route: 'Campaigns',
      section: 'automation',
      icon: Megaphone,
      role: 'owner',
      getTitle: () => i18n.t('campaigns:title'),
      getSubtitle: () => i18n.t('campaigns:subtitle'),
    },
  ],
};
