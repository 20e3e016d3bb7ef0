import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactList } from '@/contacts/ContactList';
import { useContactSearch, useContactTags } from '@/contacts/queries';
import { useFileExport } from '@/contacts/useFileExport';
import {
  ActionSheet,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  LargeHeader,
  NoResults,
  QueryView,
  Screen,
  SCREEN_MARGIN,
  SearchField,
  spacing,
} from '@/design';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/state';

export function ContactsScreen() {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const isOwner = useSession().member.role === 'owner';
  const [searchText, setSearchText] = useState('');
  const [selectedTag, setSelectedTag] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tagsQuery = useContactTags();
  const tags = tagsQuery.data?.items ?? [];
  const tag = tags.find(({ name }) => name === selectedTag)?.name;
  const { query, items, loadMore, isLoadingMore } = useContactSearch(searchText, tag);
  const fileExport = useFileExport();

  const openForm = () => navigation.navigate('ContactForm');
  const openImport = () => navigation.navigate('ContactImport');

  function clearFilters() {
    setSearchText('');
    setSelectedTag(undefined);
  }

  function exportContacts() {
    fileExport.mutate({
      path: tag ? `/contacts/export?tag=${encodeURIComponent(tag)}` : '/contacts/export',
      name: t('list.exportFileName'),
      mimeType: 'text/csv',
    });
  }

  const actions = (
    <>
      <IconButton
        variant="raised"
        icon={EllipsisVertical}
        label={t('list.menu')}
        isBusy={fileExport.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton variant="raised" icon={Plus} label={t('form.createTitle')} onPress={openForm} />
    </>
  );
  const empty =
    searchText || tag ? (
      <NoResults query={searchText} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon={Users}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.import'), icon: FileUp, onPress: openImport }}
        secondaryAction={{ label: t('list.addFirst'), onPress: openForm }}
      />
    );

  return (
    <Screen header={<LargeHeader title={t('title')} actions={actions} />}>
      {(tagsQuery.data?.contactCount !== 0 || items.length > 0) && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('list.search')}
          style={styles.search}
        />
      )}
      {tags.length > 0 && (
        <ChipRow>
          <Chip
            label={t('list.all')}
            count={tagsQuery.data?.contactCount}
            isSelected={!tag}
            onPress={() => setSelectedTag(undefined)}
          />
          {tags.map(({ name, contactCount }) => (
            <Chip
              key={name}
              label={name}
              count={contactCount}
              isSelected={name === tag}
              onPress={() => setSelectedTag(name === tag ? undefined : name)}
            />
          ))}
        </ChipRow>
      )}
      <QueryView query={query} isEmpty={() => items.length === 0} empty={empty}>
        {() => (
          <ContactList
            contacts={items}
            isLoadingMore={isLoadingMore}
            onEndReached={loadMore}
            onRefresh={() => Promise.all([query.refetch(), tagsQuery.refetch()])}
          />
        )}
      </QueryView>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: FileUp,
            label: t('list.import'),
            description: t('list.importHint'),
            onPress: openImport,
          },
          isOwner && {
            icon: Download,
            label: tag ? t('list.exportTag', { tag }) : t('list.export'),
            description: t('list.exportHint'),
            onPress: exportContacts,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.xs },
});
