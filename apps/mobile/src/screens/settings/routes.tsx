import type { AreaRoutes } from '@/navigation';

export type SettingsParamList = {
  Settings: undefined;
  ForgotPassword: undefined;
};

export const settingsRoutes: AreaRoutes = {};
