import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickReply } from '@/api/generated';
import { searchQuickReplies, useFillQuickReply, useQuickReplies } from '@/chat';
import {
  EmptyState,
  IconButton,
  ListPanel,
  ListRow,
  ListSkeleton,
  NoResults,
  QueryView,
  Screen,
  ScrollContent,
  SearchField,
  StackHeader,
  Text,
} from '@/design';
import type { ScreenProps } from '@/navigation';

export function QuickRepliesScreen({ navigation }: ScreenProps<'QuickReplies'>) {
  const { t } = useTranslation('chat');
  const query = useQuickReplies();
  const fillReply = useFillQuickReply(t('quickReplies.previewContactName'));
  const [searchText, setSearchText] = useState('');
  const createAction = {
    label: t('quickReplies.create'),
    onPress: () => navigation.navigate('QuickReplyForm'),
  };

  function renderReplies(replies: QuickReply[]) {
    const matches = searchQuickReplies(replies, searchText);
    return (
      <ScrollContent onRefresh={query.refetch}>
        <Text color="textMuted">{t('quickReplies.usageHint')}</Text>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('quickReplies.search')}
        />
        {matches.length === 0 ? (
          <NoResults query={searchText} />
        ) : (
          <ListPanel>
            {matches.map(quickReply => (
              <ListRow
                key={quickReply.id}
                icon={Zap}
                title={`/${quickReply.shortcut}`}
                subtitle={fillReply(quickReply.body)}
                onPress={() => navigation.navigate('QuickReplyForm', { quickReply })}
              />
            ))}
          </ListPanel>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('quickReplies.title')}
          actions={<IconButton icon={Plus} {...createAction} />}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={5} />}
        isEmpty={replies => replies.length === 0}
        empty={
          <EmptyState
            icon={Zap}
            title={t('quickReplies.emptyTitle')}
            message={t('quickReplies.emptyMessage')}
            action={createAction}
          />
        }
      >
        {renderReplies}
      </QueryView>
    </Screen>
  );
}
