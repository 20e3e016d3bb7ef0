import { useTranslation } from 'react-i18next';
import { PanelSkeleton, QueryPlaceholder, Screen, StackHeader } from '@/design';
import type { ScreenProps } from '@/navigation';
import { DealForm } from '@/pipeline/DealForm';
import { useDeal, useStages } from '@/pipeline/queries';

export function DealFormScreen({ route }: ScreenProps<'DealForm'>) {
  const { t } = useTranslation('pipeline');
  const { dealId, contactId } = route.params ?? {};
  const stagesQuery = useStages();
  const dealQuery = useDeal(dealId);
  const header = <StackHeader title={t(dealId ? 'deal.editTitle' : 'newDeal')} />;

  if (stagesQuery.data && (dealQuery.data || !dealId)) {
    return (
      <DealForm
        header={header}
        stages={stagesQuery.data}
        deal={dealQuery.data}
        contactId={contactId}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryPlaceholder
        query={stagesQuery.data ? dealQuery : stagesQuery}
        skeleton={<PanelSkeleton heights={[64, 64, 64, 64]} />}
      />
    </Screen>
  );
}
