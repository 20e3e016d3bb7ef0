import { z } from 'zod';

export const zMember = z.object({
  id: z.string(),
  role: z.enum(['owner', 'agent']),
  displayName: z.string(),
});

export const zWorkspace = z.object({
  id: z.string(),
  name: z.string(),
  profileStep: z.number(),
  timezone: z.string(),
});

export const zTokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.number(),
});

export const zAccount = z.object({ member: zMember, workspace: zWorkspace });
export const zSessionTokens = zTokens.extend(zAccount.shape);
export type SessionTokens = z.infer<typeof zSessionTokens>;
export type LoginRequest = { email: string; password: string };
export type SignupRequest = LoginRequest & { displayName: string; workspaceName: string };
