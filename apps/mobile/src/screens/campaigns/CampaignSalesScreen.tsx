import { FlashList } from '@shopify/flash-list';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSales } from '@/campaigns/queries';
import {
  Avatar,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  SCREEN_MARGIN,
  spacing,
  StackHeader,
  Text,
  useRefreshControl,
} from '@/design';
import { formatPesos } from '@/format';
import type { ScreenProps } from '@/navigation';

export function CampaignSalesScreen({ route, navigation }: ScreenProps<'CampaignSales'>) {
  const { t } = useTranslation('campaigns');
  const { query, items, loadMore } = useSales(route.params.campaignId);
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Screen header={<StackHeader title={t('sales.title')} />}>
      <QueryView
        query={query}
        isEmpty={() => items.length === 0}
        empty={<EmptyState icon={Trophy} title={t('sales.empty')} message={t('sales.rule')} />}
      >
        {() => (
          <FlashList
            data={items}
            keyExtractor={deal => deal.id}
            renderItem={({ item }) => (
              <ListRow
                leading={<Avatar name={item.contactName} size={40} />}
                title={item.title}
                subtitle={item.contactName}
                value={formatPesos(item.amountCOP)}
                onPress={() => navigation.navigate('DealDetail', { dealId: item.id })}
                style={styles.row}
              />
            )}
            ListHeaderComponent={
              <Text color="textMuted" style={[styles.row, styles.rule]}>
                {t('sales.rule')}
              </Text>
            }
            refreshControl={refreshControl}
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
  rule: { paddingBottom: spacing.sm },
});
