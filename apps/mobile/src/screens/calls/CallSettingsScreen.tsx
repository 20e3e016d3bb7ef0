import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { CallSettingsForm, useCallSettings } from '@/calls';
import { EmptyState, PanelSkeleton, QueryView, Screen, StackHeader } from '@/design';
import type { ScreenProps } from '@/navigation';

export function CallSettingsScreen({ navigation }: ScreenProps<'CallSettings'>) {
  const { t } = useTranslation('calls');
  const query = useCallSettings();
  // The form copies its values once, so it waits for a refetch that would replace cached ones.
  const isRefreshing = query.isFetching && !query.isFetchedAfterMount;

  if (query.data?.isAvailable && !isRefreshing) {
    return <CallSettingsForm settings={query.data} onSaved={navigation.goBack} />;
  }
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <QueryView
        query={isRefreshing ? { ...query, data: undefined } : query}
        skeleton={<PanelSkeleton />}
      >
        {() => (
          <EmptyState
            icon={PhoneOff}
            title={t('settings.unavailableTitle')}
            message={t('settings.unavailableMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
