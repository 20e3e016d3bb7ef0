import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import type { DealDetail, Stage } from '@/api/generated';
import { ContactLinkRow } from '@/contacts/ContactLinkRow';
import {
  Badge,
  IconButton,
  ListPanel,
  ListRow,
  NotesSection,
  NotFoundScreen,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/design';
import { formatDay, formatIsoDate, useNow, useTimeZone } from '@/format';
import type { ScreenProps } from '@/navigation';
import { DealActions } from '@/pipeline/DealActions';
import { DealMenu } from '@/pipeline/DealMenu';
import { DealSummary } from '@/pipeline/DealSummary';
import { isOverdue } from '@/pipeline/labels';
import { useDeal, useStages } from '@/pipeline/queries';
import { StageHistory } from '@/pipeline/StageHistory';
import { useMember } from '@/state';

export function DealDetailScreen({ route, navigation }: ScreenProps<'DealDetail'>) {
  const { t } = useTranslation('pipeline');
  const { dealId } = route.params;
  const dealQuery = useDeal(dealId);
  const stagesQuery = useStages();

  if (hasErrorCode(dealQuery.error, 'not_found')) {
    return (
      <NotFoundScreen
        icon={SquareKanban}
        title={t('deal.goneTitle')}
        message={t('deal.goneMessage')}
      />
    );
  }

  const actions = dealQuery.data && (
    <>
      <IconButton
        icon={Pencil}
        label={t('deal.editTitle')}
        onPress={() => navigation.push('DealForm', { dealId })}
      />
      <DealMenu deal={dealQuery.data} />
    </>
  );
  const footer = dealQuery.data && stagesQuery.data && (
    <DealActions deal={dealQuery.data} stages={stagesQuery.data} />
  );
  const skeleton = <PanelSkeleton heights={[140, 170, 112]} />;
  return (
    <Screen
      header={<StackHeader title={t('deal.screenTitle')} actions={actions} />}
      footer={footer}
    >
      <QueryView query={dealQuery} skeleton={skeleton}>
        {deal => (
          <QueryView query={stagesQuery} skeleton={skeleton}>
            {stages => (
              <ScrollContent onRefresh={dealQuery.refetch}>
                <DealSections deal={deal} stages={stages} />
              </ScrollContent>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function DealSections({ deal, stages }: { deal: DealDetail; stages: Stage[] }) {
  const { t } = useTranslation('pipeline');
  const timeZone = useTimeZone();
  const today = formatIsoDate(useNow(), timeZone);
  const owner = useMember(deal.ownerId);
  const stage = stages.find(item => item.id === deal.stageId);
  return (
    <>
      {stage && <DealSummary deal={deal} stage={stage} stages={stages} />}
      <ListPanel>
        <ContactLinkRow contactId={deal.contactId} contact={deal.contact} />
        <ListRow
          icon={Calendar}
          title={deal.expectedClose ? formatDay(deal.expectedClose, timeZone) : t('deal.noDate')}
          subtitle={t('deal.expectedClose')}
          trailing={
            stage &&
            isOverdue(deal, stage, today) && <Badge label={t('deal.overdue')} tone="danger" />
          }
        />
        {owner && <ListRow icon={UserRound} title={owner.displayName} subtitle={t('deal.owner')} />}
      </ListPanel>
      <NotesSection notes={deal.notes} />
      <StageHistory history={deal.history} />
    </>
  );
}
