import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Member } from '@/api/generated';
import { teamApi } from '@/api/teamApi';
import { ACCOUNT_QUERY_KEY } from '@/auth';
import { MEMBERS_QUERY_KEY } from '@/state';

const INVITATIONS_KEY = ['invitations'];

export function useInvitations() {
  return useQuery({
    queryKey: INVITATIONS_KEY,
    queryFn: teamApi.listInvitations,
    // A code admits its holder, so it stays out of the unencrypted offline cache.
    meta: { persist: false },
  });
}

/** Changing an owner also revokes the invitations, and can change the caller's own role. */
function useTeamMutation<Variables, Data>(mutationFn: (variables: Variables) => Promise<Data>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(
        [MEMBERS_QUERY_KEY, INVITATIONS_KEY, ACCOUNT_QUERY_KEY].map(queryKey =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}

export function useCreateInvitation() {
  return useTeamMutation(teamApi.createInvitation);
}

export function useRevokeInvitation() {
  return useTeamMutation(teamApi.revokeInvitation);
}

export function useChangeRole() {
  return useTeamMutation(({ id, role }: Pick<Member, 'id' | 'role'>) =>
    teamApi.updateMember(id, { role }),
  );
}

export function useRemoveMember() {
  return useTeamMutation(teamApi.removeMember);
}
