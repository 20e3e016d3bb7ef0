import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Forward from 'lucide-react-native/icons/forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@/api/generated';
import { FileSummary, useForwardTargets, type ForwardTarget } from '@/attachments';
import { getChannelName, getConversationTitle } from '@/conversations';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Icon,
  ListRow,
  NoResults,
  QueryView,
  Screen,
  SCREEN_MARGIN,
  SearchField,
  spacing,
  StackHeader,
  useToast,
} from '@/design';
import { getFirstName } from '@/format';
import { PagedListFooter } from '@/inbox';
import type { ScreenProps } from '@/navigation';
import { useOutbox } from '@/outbox';

export function ForwardAttachmentScreen({ route, navigation }: ScreenProps<'ForwardAttachment'>) {
  const { t } = useTranslation('attachments');
  const { attachment } = route.params;
  const outbox = useOutbox();
  const showToast = useToast();
  const [searchText, setSearchText] = useState('');
  const [selected, setSelected] = useState<Conversation | null>(null);
  const { query, targets, loadMore } = useForwardTargets(attachment, searchText);

  function forwardTo(conversation: Conversation) {
    const { id, fileName, mimeType, sizeBytes } = attachment;
    setSelected(null);
    void outbox.enqueue({
      conversationId: conversation.id,
      forwardedAttachment: { id, fileName, mimeType, sizeBytes },
    });
    navigation.goBack();
    showToast({
      message: t('forward.queued', { name: getConversationTitle(conversation) }),
      tone: 'success',
    });
  }

  function renderTarget({ item: { conversation, problem } }: { item: ForwardTarget }) {
    return (
      <ListRow
        leading={
          <Avatar name={conversation.contactName} channel={conversation.channelKind} size={42} />
        }
        title={getConversationTitle(conversation)}
        subtitle={problem ?? getChannelName(conversation.channelKind)}
        trailing={
          conversation.id === selected?.id && <Icon icon={CircleCheck} color="accent" size={24} />
        }
        hasChevron={false}
        onPress={problem ? undefined : () => setSelected(conversation)}
        style={[styles.row, problem !== null && styles.unavailable]}
      />
    );
  }

  const footer = selected && (
    <Button
      icon={Forward}
      label={t('forward.confirm', {
        name: getFirstName(selected.contactName) || getConversationTitle(selected),
      })}
      onPress={() => forwardTo(selected)}
    />
  );
  const empty = searchText ? (
    <NoResults query={searchText} />
  ) : (
    <EmptyState
      icon={Forward}
      title={t('forward.emptyTitle')}
      message={t('forward.emptyMessage')}
    />
  );

  return (
    <Screen header={<StackHeader title={t('forward.title')} />} footer={footer}>
      <Column style={styles.top}>
        <FileSummary file={attachment} />
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('forward.search')}
        />
      </Column>
      <QueryView query={query} isEmpty={() => targets.length === 0} empty={empty}>
        {() => (
          <FlashList
            data={targets}
            renderItem={renderTarget}
            keyExtractor={target => target.conversation.id}
            onEndReached={loadMore}
            ListFooterComponent={<PagedListFooter query={query} onRetry={loadMore} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  row: { minHeight: 64, paddingHorizontal: SCREEN_MARGIN },
  unavailable: { opacity: 0.6 },
});
