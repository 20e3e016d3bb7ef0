import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '@/api/generated/types.gen';
import { Button, EmptyState, NoResults, QueryView, SearchField, Sheet } from '@/design';
import { ContactRow } from './ContactRow';
import { useContactSearch } from './queries';

interface ContactSearchListProps {
  excludedId?: string;
  onSelect: (contact: Contact) => void;
}

interface ContactPickerSheetProps extends ContactSearchListProps {
  isOpen: boolean;
  title?: string;
  onClose: () => void;
}

/** Choosing a contact closes the sheet, then calls `onSelect`. */
export function ContactPickerSheet({
  isOpen,
  title,
  excludedId,
  onClose,
  onSelect,
}: ContactPickerSheetProps) {
  const { t } = useTranslation('contacts');

  function selectContact(contact: Contact) {
    onClose();
    onSelect(contact);
  }

  return (
    <Sheet isTall isOpen={isOpen} title={title ?? t('picker.title')} onClose={onClose}>
      <ContactSearchList excludedId={excludedId} onSelect={selectContact} />
    </Sheet>
  );
}

function ContactSearchList({ excludedId, onSelect }: ContactSearchListProps) {
  const { t } = useTranslation(['contacts', 'common']);
  const [searchText, setSearchText] = useState('');
  const { query, items, loadMore, isLoadingMore } = useContactSearch(searchText);
  const contacts = items.filter(contact => contact.id !== excludedId);
  const empty = searchText ? (
    <NoResults query={searchText} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState isCompact icon={Users} title={t('picker.empty')} message={t('picker.emptyHint')} />
  );
  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} />
      <QueryView query={query} isEmpty={() => contacts.length === 0} empty={empty}>
        {() => (
          <View>
            {contacts.map(contact => (
              <ContactRow
                key={contact.id}
                contact={contact}
                onPress={onSelect}
                style={styles.row}
              />
            ))}
            {query.hasNextPage && (
              <Button
                variant="link"
                label={t('common:showMore')}
                isBusy={isLoadingMore}
                onPress={loadMore}
              />
            )}
          </View>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
