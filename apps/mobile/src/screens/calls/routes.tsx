import type { AreaRoutes } from '@/navigation';

export type CallsParamList = {
  Calls: undefined;
};

export const callsRoutes: AreaRoutes = {};
