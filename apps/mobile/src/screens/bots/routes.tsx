import type { Bot } from '@/api/generated';
import type { AreaRoutes } from '@/navigation';
import { BotFormScreen } from './BotFormScreen';
import { BotsScreen } from './BotsScreen';

export type BotsParamList = {
  Bots: undefined;
  BotForm: { bot: Bot } | undefined;
};

export const botsRoutes: AreaRoutes = {
  screens: {
    Bots: { component: BotsScreen, path: 'bots', role: 'owner' },
    BotForm: { component: BotFormScreen, role: 'owner' },
  },
};
