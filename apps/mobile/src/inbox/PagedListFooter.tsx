import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineError, ListSkeleton, SCREEN_MARGIN } from '@/design';

interface PagedListFooterProps {
  query: { isFetchingNextPage: boolean; isFetchNextPageError: boolean };
  onRetry: () => void;
}

export function PagedListFooter({ query, onRetry }: PagedListFooterProps) {
  const { t } = useTranslation('inbox');
  if (query.isFetchingNextPage) {
    return <ListSkeleton rowCount={2} />;
  }
  return query.isFetchNextPageError ? (
    <InlineError message={t('loadMoreFailed')} onRetry={onRetry} style={styles.error} />
  ) : null;
}

const styles = StyleSheet.create({
  error: { margin: SCREEN_MARGIN },
});
