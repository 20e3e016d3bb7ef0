import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { usePagedList } from '@/api/usePagedList';
import { Button, InlineError, ListPanel, SectionLabel } from '@/design';

interface PagedSectionProps<Item extends { id: string }> {
  title: string;
  list: ReturnType<typeof usePagedList<Item>>;
  children: (item: Item) => ReactNode;
}

/** A list on the contact's screen that grows a page at a time. It is absent while empty. */
export function PagedSection<Item extends { id: string }>({
  title,
  list: { query, items, loadMore, isLoadingMore },
  children,
}: PagedSectionProps<Item>) {
  const { t } = useTranslation('common');
  if (items.length === 0 && !query.isError) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {query.isError && <InlineError onRetry={() => void query.refetch()} />}
      {items.length > 0 && (
        <ListPanel>
          {items.map(children)}
          {query.hasNextPage && (
            <Button
              variant="link"
              label={t('showMore')}
              isBusy={isLoadingMore}
              onPress={loadMore}
            />
          )}
        </ListPanel>
      )}
    </>
  );
}
