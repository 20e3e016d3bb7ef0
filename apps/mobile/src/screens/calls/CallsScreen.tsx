import { FlashList } from '@shopify/flash-list';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Call } from '@/api/generated';
import { CallRow, CallsEmptyState, useCalls } from '@/calls';
import {
  Chip,
  ChipRow,
  IconButton,
  ListSkeleton,
  NoResults,
  QueryView,
  Screen,
  StackHeader,
  useRefreshControl,
} from '@/design';
import { PagedListFooter } from '@/inbox';
import { useHasRoute, type ScreenProps } from '@/navigation';

const OUTCOMES = ['missed', 'appointment', 'transferred', 'resolved'] as const;

export function CallsScreen({ navigation }: ScreenProps<'Calls'>) {
  const { t } = useTranslation('calls');
  const canConfigure = useHasRoute('CallSettings');
  const [outcome, setOutcome] = useState<Call['outcome']>();
  const { query, items, loadMore } = useCalls(outcome);
  const refreshControl = useRefreshControl(query.refetch);
  const settingsButton = canConfigure && (
    <IconButton
      icon={Settings2}
      label={t('settings.title')}
      onPress={() => navigation.navigate('CallSettings')}
    />
  );
  return (
    <Screen header={<StackHeader title={t('title')} actions={settingsButton} />}>
      {(items.length > 0 || outcome !== undefined) && (
        <ChipRow>
          <Chip label={t('all')} isSelected={!outcome} onPress={() => setOutcome(undefined)} />
          {OUTCOMES.map(option => (
            <Chip
              key={option}
              label={t(`filters.${option}`)}
              isSelected={option === outcome}
              onPress={() => setOutcome(option)}
            />
          ))}
        </ChipRow>
      )}
      <QueryView
        query={query}
        skeleton={<ListSkeleton />}
        isEmpty={() => items.length === 0}
        empty={outcome ? <NoResults onClear={() => setOutcome(undefined)} /> : <CallsEmptyState />}
      >
        {() => (
          <FlashList
            data={items}
            keyExtractor={call => call.id}
            renderItem={({ item }) => (
              <CallRow
                call={item}
                onPress={() => navigation.navigate('CallDetail', { callId: item.id })}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={loadMore}
            ListFooterComponent={<PagedListFooter query={query} onRetry={loadMore} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
