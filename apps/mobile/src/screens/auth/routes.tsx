import type { AreaRoutes } from '@/navigation';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authRoutes: AreaRoutes = {};
