import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { BranchList, useBranches } from '@/company';
import { Button } from '@/design';
import { useAppNavigation } from '@/navigation';
import { NoBranches } from './NoBranches';
import { SectionPlaceholder } from './SectionPlaceholder';
import type { SectionProps } from './types';

export function BranchesSection({ renderFrame }: SectionProps) {
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  const query = useBranches();

  if (!query.data) {
    return renderFrame({ children: <SectionPlaceholder query={query} /> });
  }
  if (query.data.length === 0) {
    return renderFrame({ children: <NoBranches /> });
  }
  return renderFrame({
    // Each change to the list is saved as it is made.
    save: () => Promise.resolve(true),
    children: (
      <>
        <BranchList
          branches={query.data}
          onEdit={({ id }) => navigation.navigate('BranchForm', { branchId: id })}
        />
        <Button
          variant="secondary"
          icon={Plus}
          label={t('branches.addAnother')}
          onPress={() => navigation.navigate('BranchForm')}
        />
      </>
    ),
  });
}
