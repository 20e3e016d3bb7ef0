import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  LargeHeader,
  ListSkeleton,
  QueryView,
  Screen,
  SCREEN_MARGIN,
  spacing,
} from '@/design';
import { UnsentEmailsBanner } from '@/email';
import {
  ChannelErrorBanners,
  ConversationList,
  FilterBar,
  FirstSteps,
  InboxEmptyState,
  useInbox,
} from '@/inbox';
import { useAppNavigation } from '@/navigation';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const inbox = useInbox();
  const { filters, list, needsChannel } = inbox;

  const actions = (
    <>
      <IconButton
        variant="raised"
        icon={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('InboxSearch')}
      />
      {!needsChannel && (
        <IconButton
          variant="raised"
          icon={SquarePen}
          label={t('newConversation.title')}
          onPress={() => navigation.navigate('NewConversation')}
        />
      )}
    </>
  );
  const empty = inbox.isLoadingChannels ? (
    <ListSkeleton />
  ) : (
    <InboxEmptyState
      filters={filters}
      needsChannel={needsChannel}
      onClearFilters={inbox.clearFilters}
    />
  );

  return (
    <Screen header={<LargeHeader title={t('title')} actions={actions} />}>
      {!inbox.isNewWorkspace && <FilterBar filters={filters} onChange={inbox.changeFilters} />}
      <ChannelErrorBanners />
      <UnsentEmailsBanner style={styles.banner} />
      <FirstSteps />
      {/* The key starts each filter's list at its top. */}
      <QueryView key={JSON.stringify(filters)} query={list.query}>
        {() => <ConversationList list={list} empty={empty} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.xs },
});
