import Hourglass from 'lucide-react-native/icons/hourglass';
import Trophy from 'lucide-react-native/icons/trophy';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import type { CampaignMetric } from '@/api/campaignsApi';
import type { Campaign } from '@/api/generated';
import { ListPanel, ListRow } from '@/design';
import { formatNumber, formatPesos } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useSalesTotals } from '../queries';
import { ResultsPanel } from './ResultsPanel';

export function CampaignResults({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const { id: campaignId, counts, status } = campaign;
  const { data: sales } = useSalesTotals(campaignId);
  const openMetric = (metric: CampaignMetric) =>
    navigation.navigate('CampaignRecipients', { campaignId, metric });
  return (
    <>
      <ResultsPanel campaign={campaign} onOpenMetric={openMetric} />
      <ListPanel>
        <ListRow
          icon={Trophy}
          title={t('sales.title')}
          subtitle={sales && t('sales.dealCount', { count: sales.dealCount })}
          value={sales && formatPesos(sales.amountCOP)}
          onPress={() => navigation.navigate('CampaignSales', { campaignId })}
        />
        {counts.pending > 0 && (
          <ListRow
            icon={Hourglass}
            title={t('metrics.pending')}
            subtitle={t(status === 'cancelled' ? 'detail.neverSent' : 'detail.waiting')}
            value={formatNumber(counts.pending)}
            onPress={() => openMetric('pending')}
          />
        )}
        {counts.excluded > 0 && (
          <ListRow
            icon={UserX}
            title={t('metrics.excluded')}
            subtitle={t('detail.excludedHint')}
            value={formatNumber(counts.excluded)}
            onPress={() => openMetric('excluded')}
          />
        )}
      </ListPanel>
    </>
  );
}
