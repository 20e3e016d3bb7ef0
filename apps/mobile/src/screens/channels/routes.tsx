import type { AreaRoutes } from '@/navigation';

export type ChannelsParamList = {
  Channels: undefined;
  Templates: undefined;
};

export const channelsRoutes: AreaRoutes = {};
