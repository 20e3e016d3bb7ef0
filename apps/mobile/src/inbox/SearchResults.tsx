import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messagesApi } from '@/api/messagesApi';
import { usePagedList } from '@/api/usePagedList';
import { ContactRow, useContactSearch } from '@/contacts';
import { ListSkeleton, NoResults, QueryView, SCREEN_MARGIN, SectionLabel, spacing } from '@/design';
import { useAppNavigation } from '@/navigation';
import { useDebouncedValue } from '@/state';
import { MessageMatchRow } from './MessageMatchRow';
import { PagedListFooter } from './PagedListFooter';

const MAX_CONTACT_COUNT = 4;

function useMessageSearch(query: string) {
  return usePagedList({
    queryKey: ['messages', 'search', query],
    isSearch: true,
    async fetchPage(cursor, signal) {
      const page = await messagesApi.search(query, cursor, signal);
      return { ...page, items: page.items.map(match => ({ ...match, id: match.messageId })) };
    },
  });
}

interface SearchResultsProps {
  /** Not blank. */
  searchText: string;
  onClear: () => void;
}

export function SearchResults({ searchText, onClear }: SearchResultsProps) {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const query = useDebouncedValue(searchText);
  const matches = useMessageSearch(query);
  const contactSearch = useContactSearch(searchText);
  const contacts = contactSearch.items.slice(0, MAX_CONTACT_COUNT);

  const header = (
    <>
      {contacts.length > 0 && <ListLabel text={t('search.contacts')} />}
      {contacts.map(contact => (
        <ContactRow
          key={contact.id}
          contact={contact}
          onPress={({ id }) => navigation.navigate('ContactDetail', { contactId: id })}
        />
      ))}
      {matches.items.length > 0 && <ListLabel text={t('search.messages')} />}
    </>
  );
  const isSearching = matches.query.isFetching || contactSearch.query.isFetching;

  return (
    <QueryView
      query={matches.query}
      isEmpty={() => matches.items.length === 0 && contacts.length === 0}
      empty={isSearching ? <ListSkeleton /> : <NoResults query={query} onClear={onClear} />}
    >
      {() => (
        <FlashList
          data={matches.items}
          keyExtractor={match => match.id}
          renderItem={({ item }) => <MessageMatchRow match={item} query={query} />}
          ListHeaderComponent={header}
          ListFooterComponent={<PagedListFooter query={matches.query} onRetry={matches.loadMore} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={matches.loadMore}
        />
      )}
    </QueryView>
  );
}

function ListLabel({ text }: { text: string }) {
  return (
    <View style={styles.label}>
      <SectionLabel>{text}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
