import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { companyApi } from '@/api/companyApi';
import type { Branch, BranchCreate, BranchUpdate } from '@/api/generated';
import { updateSession } from '@/state';

const PROFILE_KEY = ['company'];
const BRANCHES_KEY = ['branches'];

export function useCompanyProfile() {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: companyApi.getProfile });
}

/** The branches in the owner's order, with their hours. */
export function useBranches() {
  return useQuery({ queryKey: BRANCHES_KEY, queryFn: companyApi.listBranches });
}

export function useUpdateWorkspace() {
  return useMutation({
    mutationFn: companyApi.updateWorkspace,
    onSuccess: workspace => updateSession({ workspace }),
  });
}

export function useUpdateCompanyProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: companyApi.updateProfile,
    onSuccess: profile => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}

/** Resolves once the list has been reloaded, so that the next screen shows the change. */
function useBranchMutation<Variables, Data>(mutationFn: (variables: Variables) => Promise<Data>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BRANCHES_KEY }),
  });
}

export function useCreateBranch() {
  return useBranchMutation((values: BranchCreate) => companyApi.createBranch(values));
}

export function useUpdateBranch() {
  return useBranchMutation(({ id, ...changes }: BranchUpdate & { id: string }) =>
    companyApi.updateBranch(id, changes),
  );
}

export function useDeleteBranch() {
  return useBranchMutation(companyApi.deleteBranch);
}

export function useReorderBranches() {
  const queryClient = useQueryClient();
  const mutationKey = [...BRANCHES_KEY, 'order'];
  return useMutation({
    mutationKey,
    // Quick successive moves reach the server in order.
    scope: { id: 'branchOrder' },
    mutationFn: (branches: Branch[]) => companyApi.reorderBranches(branches.map(({ id }) => id)),
    async onMutate(branches) {
      await queryClient.cancelQueries({ queryKey: BRANCHES_KEY });
      const previousBranches = queryClient.getQueryData<Branch[]>(BRANCHES_KEY);
      queryClient.setQueryData(BRANCHES_KEY, branches);
      return previousBranches;
    },
    onError: (_error, _branches, previous) => queryClient.setQueryData(BRANCHES_KEY, previous),
    onSettled() {
      if (queryClient.isMutating({ mutationKey }) === 1) {
        void queryClient.invalidateQueries({ queryKey: BRANCHES_KEY });
      }
    },
  });
}
