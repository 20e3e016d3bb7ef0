import type { AreaRoutes } from '@/navigation';

export type CampaignsParamList = {
  Campaigns: undefined;
};

export const campaignsRoutes: AreaRoutes = {};
