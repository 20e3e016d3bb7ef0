import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { usePagedList } from '@/api/usePagedList';
import { Divider, ListSkeleton, QueryView, spacing, useRefreshControl } from '@/design';

interface TrainingListProps<Item extends { id: string }> {
  list: ReturnType<typeof usePagedList<Item>>;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A paged list of FAQs or products, with its loading, error and empty states. */
export function TrainingList<Item extends { id: string }>(props: TrainingListProps<Item>) {
  const { query, items, isLoadingMore, loadMore } = props.list;
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton hasAvatar={false} />}
      isEmpty={() => items.length === 0}
      empty={props.empty}
    >
      {() => (
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => props.renderRow(item)}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={
            isLoadingMore ? <ListSkeleton rowCount={2} hasAvatar={false} /> : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={loadMore}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

// With the rows' own padding, this makes the screen margin.
const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.xs } });
