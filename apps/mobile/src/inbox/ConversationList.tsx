import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@/api/generated';
import type { useConversations } from '@/conversations';
import { useRefreshControl } from '@/design';
import { useNow } from '@/format';
import { useNative } from '@/native';
import { ConversationMenu } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';
import { PagedListFooter } from './PagedListFooter';
import { useConversationActions } from './useConversationActions';

interface ConversationListProps {
  list: ReturnType<typeof useConversations>;
  empty: ReactElement;
}

export function ConversationList({ list, empty }: ConversationListProps) {
  const { haptics } = useNative();
  const now = useNow();
  const actions = useConversationActions();
  const refreshControl = useRefreshControl(list.query.refetch);
  const listRef = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(listRef);

  // The conversation stays set while the menu animates out.
  const [menu, setMenu] = useState<{ conversation: Conversation; isOpen: boolean }>();
  const openMenu = useCallback(
    (conversation: Conversation) => {
      haptics.trigger('longPress');
      setMenu({ conversation, isOpen: true });
    },
    [haptics],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={list.items}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => (
          <ConversationRow conversation={item} now={now} actions={actions} onOpenMenu={openMenu} />
        )}
        // Otherwise a conversation that moves to the top would land above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={empty}
        ListFooterComponent={<PagedListFooter query={list.query} onRetry={list.loadMore} />}
        refreshControl={refreshControl}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
      />
      {menu && (
        <ConversationMenu
          {...menu}
          actions={actions}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
