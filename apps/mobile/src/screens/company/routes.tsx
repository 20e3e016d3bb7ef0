import Store from 'lucide-react-native/icons/store';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { BranchFormScreen } from './BranchFormScreen';
import { CompanyScreen } from './CompanyScreen';
import { ProfileSectionScreen } from './ProfileSectionScreen';
import { ProfileWizardScreen } from './ProfileWizardScreen';
import type { SectionName } from './sections';

export type CompanyParamList = {
  Company: undefined;
  ProfileWizard: undefined;
  ProfileSection: { section: SectionName; branchId?: string };
  BranchForm: { branchId: string } | undefined;
};

export const companyRoutes: AreaRoutes = {
  screens: {
    Company: { component: CompanyScreen, path: 'company', role: 'owner' },
    ProfileWizard: {
      component: ProfileWizardScreen,
      role: 'owner',
      options: { gestureEnabled: false },
    },
    ProfileSection: { component: ProfileSectionScreen, role: 'owner' },
    BranchForm: { component: BranchFormScreen, role: 'owner' },
  },
  moreEntries: [
    {
      route: 'Company',
      section: 'business',
      icon: Store,
      getTitle: () => i18n.t('company:title'),
      getSubtitle: () => i18n.t('company:subtitle'),
      role: 'owner',
    },
  ],
};
