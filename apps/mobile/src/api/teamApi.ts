import { api } from './client';
import type { InvitationCreate, JoinRequest, MemberUpdate } from './generated/types.gen';
import { zInvitation, zInvitationPage, zMember, zSessionTokens } from './generated/zod.gen';

export const teamApi = {
  listInvitations: async () => (await api.get('/invitations', zInvitationPage)).items,
  createInvitation: (body: InvitationCreate) => api.post('/invitations', body, zInvitation),
  revokeInvitation: (id: string) => api.delete(`/invitations/${id}`),
  joinWorkspace: (body: JoinRequest) => api.post('/auth/join', body, zSessionTokens),
  updateMember: (id: string, body: MemberUpdate) => api.patch(`/members/${id}`, body, zMember),
  removeMember: (id: string) => api.delete(`/members/${id}`),
};
