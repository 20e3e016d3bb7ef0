import { FlashList } from '@shopify/flash-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CampaignCard } from '@/campaigns/CampaignCard';
import { useCampaigns } from '@/campaigns/queries';
import {
  EmptyState,
  IconButton,
  PanelSkeleton,
  QueryView,
  Screen,
  SCREEN_MARGIN,
  spacing,
  StackHeader,
  useRefreshControl,
} from '@/design';
import type { ScreenProps } from '@/navigation';

export function CampaignsScreen({ navigation }: ScreenProps<'Campaigns'>) {
  const { t } = useTranslation('campaigns');
  const { query, items, loadMore } = useCampaigns();
  const refreshControl = useRefreshControl(query.refetch);
  const openEditor = () => navigation.navigate('CampaignEditor');

  const empty = (
    <EmptyState
      icon={Megaphone}
      satellites={['whatsapp', 'email', 'telegram', 'instagram']}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.create'), icon: Plus, onPress: openEditor }}
    />
  );
  const actions = <IconButton icon={Plus} label={t('editor.createTitle')} onPress={openEditor} />;
  return (
    <Screen header={<StackHeader title={t('title')} actions={actions} />}>
      <QueryView
        query={query}
        skeleton={<PanelSkeleton heights={[76, 140, 124, 124]} />}
        isEmpty={() => items.length === 0}
        empty={empty}
      >
        {() => (
          <FlashList
            data={items}
            keyExtractor={campaign => campaign.id}
            renderItem={({ item }) => (
              <CampaignCard
                campaign={item}
                onPress={() => navigation.navigate('CampaignDetail', { campaignId: item.id })}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            refreshControl={refreshControl}
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
});
