import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { StackHeader } from './Header';
import { Screen } from './Screen';

/** Replaces a detail screen whose record was deleted. */
export function NotFoundScreen(props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>) {
  const { t } = useTranslation('design');
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState {...props} action={{ label: t('back'), onPress: () => navigation.goBack() }} />
    </Screen>
  );
}
