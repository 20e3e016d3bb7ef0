import { useQueryClient } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/state/useIsOnline';

import { InlineError } from './Banner';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';
import { SCREEN_MARGIN, spacing } from './tokens';

/** The part of a react-query result, plain or infinite, that `QueryView` reads. */
interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  errorMessage?: string;
  children: (data: Data) => ReactNode;
}

/** The loading, offline or error state of a query whose data is rendered by another component. */
export function QueryPlaceholder(props: Pick<QueryViewProps<unknown>, 'query' | 'skeleton'>) {
  return <QueryView {...props}>{() => null}</QueryView>;
}

/** Renders the loading, offline, error or empty state of `query`. Cached data stays visible. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isEmpty,
  empty,
  errorMessage,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation('design');
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  // One outage fails a screen's other queries too, and some of those have no retry of their own.
  function refetch() {
    void query.refetch();
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && isOnline && (
          <InlineError
            message={errorMessage ?? t('refreshFailed')}
            onRetry={refetch}
            style={styles.error}
          />
        )}
        {isEmpty?.(query.data) ? empty : children(query.data)}
      </>
    );
  }
  // Offline, a request is paused rather than failed.
  if (!isOnline) {
    return (
      <EmptyState
        isCompact
        icon={WifiOff}
        tone="warning"
        title={t('notCached.title')}
        message={t('notCached.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        isCompact
        icon={CloudAlert}
        tone="danger"
        title={t('loadFailed')}
        message={errorMessage ?? t('checkConnection')}
        action={{
          label: t('retry'),
          variant: 'secondary',
          onPress: refetch,
          isBusy: query.isFetching,
        }}
      />
    );
  }
  return skeleton;
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.sm },
});
