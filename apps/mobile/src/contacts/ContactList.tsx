import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Contact } from '@/api/generated/types.gen';
import { Divider, ListSkeleton, SCREEN_MARGIN, spacing, useRefreshControl } from '@/design';
import { useAppNavigation } from '@/navigation';
import { AVATAR_SIZE, ContactRow } from './ContactRow';

interface ContactListProps {
  contacts: Contact[];
  isLoadingMore: boolean;
  onEndReached: () => void;
  onRefresh: () => unknown;
}

export function ContactList({
  contacts,
  isLoadingMore,
  onEndReached,
  onRefresh,
}: ContactListProps) {
  const navigation = useAppNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Contact>>(null);
  useScrollToTop(listRef);
  const openContact = useCallback(
    (contact: Contact) => navigation.navigate('ContactDetail', { contactId: contact.id }),
    [navigation],
  );
  return (
    <FlashList
      ref={listRef}
      data={contacts}
      keyExtractor={contact => contact.id}
      renderItem={({ item }) => <ContactRow contact={item} onPress={openContact} />}
      ItemSeparatorComponent={RowDivider}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={2} /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

function RowDivider() {
  return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginLeft: SCREEN_MARGIN + AVATAR_SIZE + spacing.md },
});
