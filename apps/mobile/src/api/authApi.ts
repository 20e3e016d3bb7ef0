import { api, noContent } from './client';
import type { LoginRequest, SignupRequest } from './generated';
import { zAccount, zSessionTokens } from './generated/zod.gen';

export const authApi = {
  logIn: (body: LoginRequest) => api.post('/auth/login', body, zSessionTokens),
  signUp: (body: SignupRequest) => api.post('/auth/signup', body, zSessionTokens),
  logOut: () => api.post('/auth/logout', undefined, noContent, { timeout: 3000 }),
  getAccount: () => api.get('/me', zAccount),
};
