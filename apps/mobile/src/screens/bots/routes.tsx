import type { AreaRoutes } from '@/navigation';

export type BotsParamList = {
  Bots: undefined;
};

export const botsRoutes: AreaRoutes = {};
