import { z } from 'zod';
import { zInvitationCreate, zJoinRequest } from '@/api/generated/zod.gen';
import { emailSchema, nameSchema, newPasswordSchema } from '@/auth';

export const invitationSchema = zInvitationCreate.extend({ name: nameSchema });

export const joinSchema = z.object({
  code: zJoinRequest.shape.code,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
