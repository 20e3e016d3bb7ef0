import { AccountSync } from '@/auth';
import type { AreaRoutes } from '@/navigation';
import { RealtimeConnection } from '@/realtime';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authRoutes: AreaRoutes = {
  signedOutScreens: {
    SignIn: { component: SignInScreen },
    SignUp: { component: SignUpScreen },
  },
  services: [AccountSync, RealtimeConnection],
};
