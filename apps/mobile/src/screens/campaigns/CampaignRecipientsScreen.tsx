import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { formatContactCount } from '@/campaigns/labels';
import { useCampaign, useRecipients } from '@/campaigns/queries';
import { RecipientRow } from '@/campaigns/results/RecipientRow';
import {
  EmptyState,
  ListSkeleton,
  QueryView,
  Screen,
  StackHeader,
  useRefreshControl,
} from '@/design';
import type { ScreenProps } from '@/navigation';

export function CampaignRecipientsScreen({ route }: ScreenProps<'CampaignRecipients'>) {
  const { t } = useTranslation('campaigns');
  const { campaignId, metric } = route.params;
  const { data: campaign } = useCampaign(campaignId);
  const { query, items, loadMore, isLoadingMore } = useRecipients(campaignId, metric);
  const refreshControl = useRefreshControl(query.refetch);
  const subtitle = campaign && `${campaign.name} · ${formatContactCount(campaign.counts[metric])}`;
  return (
    <Screen header={<StackHeader title={t(`metrics.${metric}`)} subtitle={subtitle} />}>
      <QueryView
        query={query}
        isEmpty={() => items.length === 0}
        empty={<EmptyState icon={Users} title={t(`recipients.empty.${metric}`)} />}
      >
        {() => (
          <FlashList
            data={items}
            keyExtractor={recipient => recipient.id}
            renderItem={({ item }) => (
              <RecipientRow recipient={item} isEmail={campaign?.channelKind === 'email'} />
            )}
            ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={2} /> : null}
            refreshControl={refreshControl}
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
