import { api } from './client';
import type {
  BranchCreate,
  BranchUpdate,
  CompanyProfileUpdate,
  WorkspaceUpdate,
} from './generated/types.gen';
import { zBranch, zBranchPage, zCompanyProfile, zWorkspace } from './generated/zod.gen';

const zBranches = zBranchPage.transform(page => page.items);

export const companyApi = {
  updateWorkspace: (body: WorkspaceUpdate) => api.patch('/workspaces/current', body, zWorkspace),
  getProfile: () => api.get('/workspaces/current/profile', zCompanyProfile),
  updateProfile: (body: CompanyProfileUpdate) =>
    api.patch('/workspaces/current/profile', body, zCompanyProfile),
  listBranches: () => api.get('/branches', zBranches),
  createBranch: (body: BranchCreate) => api.post('/branches', body, zBranch),
  updateBranch: (id: string, body: BranchUpdate) => api.patch(`/branches/${id}`, body, zBranch),
  deleteBranch: (id: string) => api.delete(`/branches/${id}`),
  reorderBranches: (branchIds: string[]) => api.put('/branches/order', { branchIds }, zBranches),
};
