import type { AreaRoutes } from '@/navigation';

export type CompanyParamList = {
  Company: undefined;
  ProfileWizard: undefined;
};

export const companyRoutes: AreaRoutes = {};
