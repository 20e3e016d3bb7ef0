import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';
import type { Deal } from '@/api/generated';
import { PagedSection } from '@/contacts/PagedSection';
import { ListRow } from '@/design';
import { formatDate, formatPesos, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useDeals, useStage } from './queries';

const PAGE_SIZE = 5;

export function ContactDealsSection({ contactId }: { contactId: string }) {
  const { t } = useTranslation('pipeline');
  const deals = useDeals({ contactId, limit: PAGE_SIZE });
  return (
    <PagedSection title={t('contactSection.title')} list={deals}>
      {deal => <DealRow key={deal.id} deal={deal} />}
    </PagedSection>
  );
}

function DealRow({ deal }: { deal: Deal }) {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const stage = useStage(deal.stageId);
  const closeDate = deal.expectedClose && formatDate(deal.expectedClose, timeZone);
  return (
    <ListRow
      icon={SquareKanban}
      tone={stage?.kind === 'won' ? 'success' : 'accent'}
      title={deal.title}
      subtitle={[stage?.name, closeDate].filter(Boolean).join(' · ')}
      value={formatPesos(deal.amountCOP)}
      onPress={() => navigation.push('DealDetail', { dealId: deal.id })}
    />
  );
}
