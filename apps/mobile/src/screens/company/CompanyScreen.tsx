import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { CompanyProfile } from '@/api/generated';
import { BranchSummary, formatNit, useBranches, useCompanyProfile } from '@/company';
import {
  Banner,
  ListPanel,
  ListRow,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
} from '@/design';
import { formatPhone } from '@/format';
import type { ScreenProps } from '@/navigation';
import { useSession } from '@/state';
import { WIZARD_STEPS } from './ProfileWizardScreen';
import type { SectionName } from './sections';
import { NoBranches } from './sections/NoBranches';

export function CompanyScreen({ navigation }: ScreenProps<'Company'>) {
  const { t } = useTranslation('company');
  const profileQuery = useCompanyProfile();
  const branchesQuery = useBranches();
  const remainingStepCount = WIZARD_STEPS.length - useSession().workspace.profileStep;

  function editSection(section: SectionName, branchId?: string) {
    navigation.navigate('ProfileSection', { section, branchId });
  }

  function describeBusiness({ city, nit, phone }: CompanyProfile): string {
    const details = [
      city,
      nit && t('business.nitValue', { nit: formatNit(nit) }),
      phone && formatPhone(phone),
    ];
    return details.filter(Boolean).join(' · ') || t('business.missing');
  }

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryView query={profileQuery} skeleton={<PanelSkeleton heights={[130, 150, 150]} />}>
        {profile => (
          <ScrollContent
            onRefresh={() => Promise.all([profileQuery.refetch(), branchesQuery.refetch()])}
          >
            {remainingStepCount > 0 && (
              <Banner
                message={t('wizard.remaining', { count: remainingStepCount })}
                action={{
                  label: t('wizard.continue'),
                  onPress: () => navigation.navigate('ProfileWizard'),
                }}
              />
            )}
            <ListPanel>
              <ListRow
                icon={Store}
                title={profile.name}
                subtitle={describeBusiness(profile)}
                onPress={() => editSection('business')}
              />
              <ListRow
                icon={ShoppingBag}
                title={t('catalog.title')}
                subtitle={profile.catalogSummary || t('catalog.missing')}
                onPress={() => editSection('catalog')}
              />
            </ListPanel>
            <SectionLabel
              action={{ label: t('branches.manage'), onPress: () => editSection('branches') }}
            >
              {t('branchesAndHours')}
            </SectionLabel>
            <QueryView
              query={branchesQuery}
              skeleton={<PanelSkeleton heights={[150]} />}
              isEmpty={branches => branches.length === 0}
              empty={<NoBranches />}
            >
              {branches =>
                branches.map(branch => (
                  <BranchSummary
                    key={branch.id}
                    branch={branch}
                    onEdit={() => navigation.navigate('BranchForm', { branchId: branch.id })}
                    onEditHours={() => editSection('hours', branch.id)}
                  />
                ))
              }
            </QueryView>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
