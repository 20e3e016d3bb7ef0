import type { AreaRoutes } from '@/navigation';

export type TeamParamList = {
  Team: undefined;
  Join: { code?: string } | undefined;
};

export const teamRoutes: AreaRoutes = {};
