import { api, noContent } from './client';
import type {
  AccountDeletion,
  AccountUpdate,
  PasswordChange,
  PasswordResetConfirmation,
  PasswordResetRequest,
} from './generated/types.gen';
import { zMember, zSessionTokens } from './generated/zod.gen';

export const accountApi = {
  updateAccount: (body: AccountUpdate) => api.patch('/me', body, zMember),
  changePassword: (body: PasswordChange) => api.post('/me/password', body, noContent),
  deleteAccount: (body: AccountDeletion) => api.post('/me/deletion', body, noContent),
  requestPasswordReset: (body: PasswordResetRequest) =>
    api.post('/auth/password-reset', body, noContent),
  resetPassword: (body: PasswordResetConfirmation) =>
    api.post('/auth/password-reset/confirmation', body, zSessionTokens),
};
