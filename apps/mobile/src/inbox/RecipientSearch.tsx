import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Contact } from '@/api/generated';
import { ContactRow, useContactSearch } from '@/contacts';
import {
  Banner,
  ChannelIcon,
  Column,
  EmptyState,
  ListPanel,
  ListRow,
  NoResults,
  QueryView,
  SCREEN_MARGIN,
  SearchField,
  spacing,
  useTheme,
} from '@/design';
import { formatPhone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useChannels } from '@/state';
import { listInboxChannels } from './channelStatus';
import { PagedListFooter } from './PagedListFooter';
import { listReachableChannels, parseTypedPhone } from './recipients';
import { useStartConversation } from './useStartConversation';

/** Finds a contact, or takes a typed number. */
export function RecipientSearch() {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const contacts = useContactSearch(searchText);
  const { startConversation, isStarting } = useStartConversation();
  const channels = listInboxChannels(useChannels().data);
  const whatsApp = channels.find(channel => channel.kind === 'whatsapp');
  const email = channels.find(channel => channel.kind === 'email');
  const query = searchText.trim();
  const phone = parseTypedPhone(query);

  function selectContact(contact: Contact) {
    const [channel, ...otherChannels] = listReachableChannels(contact, channels);
    if (channel && otherChannels.length === 0) {
      startConversation(channel, { contactId: contact.id });
    } else {
      navigation.push('NewConversation', { contactId: contact.id });
    }
  }

  const empty = query ? (
    !phone && <NoResults query={query} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('newConversation.noContactsTitle')}
      message={t('newConversation.noContactsMessage')}
    />
  );

  return (
    <>
      <Column style={styles.top}>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('newConversation.placeholder')}
        />
        {phone && !whatsApp && <Banner message={t('newConversation.needsWhatsApp')} />}
        {phone && whatsApp && (
          <ListPanel>
            <ListRow
              leading={<ChannelIcon kind="whatsapp" size={36} />}
              title={t('newConversation.writeToNumber', { phone: formatPhone(phone) })}
              subtitle={t('newConversation.byWhatsApp')}
              onPress={() => startConversation(whatsApp, { phone })}
            />
          </ListPanel>
        )}
        {email && !query && (
          <ListPanel>
            <ListRow
              leading={<ChannelIcon kind="email" size={36} />}
              title={t('newConversation.newEmail')}
              onPress={() => startConversation(email, {})}
            />
          </ListPanel>
        )}
        {isStarting && <ActivityIndicator color={colors.accent} />}
      </Column>
      <QueryView query={contacts.query} isEmpty={() => contacts.items.length === 0} empty={empty}>
        {() => (
          <FlashList
            data={contacts.items}
            keyExtractor={contact => contact.id}
            renderItem={({ item }) => <ContactRow contact={item} onPress={selectContact} />}
            ListFooterComponent={
              <PagedListFooter query={contacts.query} onRetry={contacts.loadMore} />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={contacts.loadMore}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
