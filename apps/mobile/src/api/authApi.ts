import { zAccount, zSessionTokens, type LoginRequest, type SignupRequest } from './accountSchemas';
import { api, noContent } from './client';

export const authApi = {
  logIn: (body: LoginRequest) => api.post('/auth/login', body, zSessionTokens),
  signUp: (body: SignupRequest) => api.post('/auth/signup', body, zSessionTokens),
  logOut: () => api.post('/auth/logout', undefined, noContent, { timeout: 3000 }),
  getAccount: () => api.get('/me', zAccount),
};
