import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/design';
import { useAppNavigation } from '@/navigation';

export function NoBranches() {
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      isCompact
      icon={MapPin}
      title={t('branches.emptyTitle')}
      message={t('branches.emptyMessage')}
      action={{ label: t('branches.add'), onPress: () => navigation.navigate('BranchForm') }}
    />
  );
}
