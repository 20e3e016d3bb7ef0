import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useCallback, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, spacing, useTheme } from '@/design';

import type { ListRow } from './listRows';
import { MessageRow } from './MessageRow';
import { useFollowEnd } from './useFollowEnd';

const HIGHLIGHT_DURATION_MS = 2500;
const BOTTOM_ALIGNMENT = { startRenderingFromBottom: true };

export interface MessageListHandle {
  /** Returns false when the message is not loaded. */
  scrollToMessage: (messageId: string) => boolean;
  scrollToEnd: () => void;
}

interface MessageListProps {
  rows: ListRow[];
  /** The message at which the list opens, highlighted. */
  initialMessageId?: string;
  hasNewer: boolean;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
  onLoadNewer: () => void;
  onJumpToLatest: () => void;
  ref: Ref<MessageListHandle>;
}

function findMessageIndex(rows: ListRow[], messageId: string | undefined): number {
  return rows.findIndex(row => row.type === 'message' && row.message.id === messageId);
}

const getRowKey = (row: ListRow) => row.key;
const getRowType = (row: ListRow) =>
  row.type === 'message' ? (row.message.attachments[0]?.kind ?? row.message.kind) : row.type;

export function MessageList({
  rows,
  initialMessageId,
  hasNewer,
  isLoadingOlder,
  onLoadOlder,
  onLoadNewer,
  onJumpToLatest,
  ref,
}: MessageListProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const [initialIndex] = useState(() => findMessageIndex(rows, initialMessageId));
  const [highlightedId, setHighlightedId] = useState(initialMessageId);
  const { isFarFromEnd, trackScroll, keepAtEnd, startFollowing, stopFollowing } = useFollowEnd({
    startsAtEnd: initialIndex === -1,
    hasNewer,
    scrollToEnd: () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  });

  useEffect(() => {
    if (highlightedId) {
      const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [highlightedId]);

  useImperativeHandle(ref, () => ({
    scrollToMessage(messageId) {
      const index = findMessageIndex(rows, messageId);
      if (index !== -1) {
        stopFollowing();
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: true });
        setHighlightedId(messageId);
      }
      return index !== -1;
    },
    scrollToEnd: startFollowing,
  }));

  const renderRow = useCallback(
    ({ item: row }: { item: ListRow }) => (
      <MessageRow
        row={row}
        isHighlighted={row.type === 'message' && row.message.id === highlightedId}
      />
    ),
    [highlightedId],
  );

  return (
    <View style={styles.frame} onLayout={keepAtEnd}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex === -1 ? undefined : Math.max(0, initialIndex - 2)}
        maintainVisibleContentPosition={BOTTOM_ALIGNMENT}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        onEndReached={onLoadNewer}
        onScroll={trackScroll}
        onContentSizeChange={keepAtEnd}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isLoadingOlder && <ActivityIndicator color={colors.textMuted} style={styles.spinner} />}
      {(hasNewer || isFarFromEnd) && (
        <IconButton
          icon={ChevronsDown}
          variant="raised"
          label={t('list.jumpToLatest')}
          onPress={onJumpToLatest}
          style={[styles.jumpButton, { borderColor: colors.borderStrong }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingVertical: spacing.sm },
  spinner: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  jumpButton: { position: 'absolute', right: spacing.md, bottom: spacing.md, borderWidth: 1 },
});
