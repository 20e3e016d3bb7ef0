import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Stage } from '@/api/generated';
import {
  Button,
  ListPanel,
  ListRow,
  moveItem,
  PanelSkeleton,
  QueryView,
  ReorderControl,
  Row,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
  Text,
} from '@/design';
import { formatPercent } from '@/format';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { getStageTotal } from '@/pipeline/dealMove';
import { formatDealCount } from '@/pipeline/labels';
import { useReorderStages } from '@/pipeline/mutations';
import { useForecast, useStages } from '@/pipeline/queries';
import { StageDot } from '@/pipeline/StageDot';

export function StagesScreen({ navigation }: ScreenProps<'Stages'>) {
  const { t } = useTranslation('pipeline');
  const query = useStages();
  const footer = (
    <Button icon={Plus} label={t('stages.add')} onPress={() => navigation.push('StageForm')} />
  );
  return (
    <Screen header={<StackHeader title={t('stages.title')} />} footer={footer}>
      <QueryView query={query} skeleton={<PanelSkeleton heights={[40, 230, 114]} />}>
        {stages => (
          <ScrollContent onRefresh={query.refetch}>
            <Text color="textMuted">{t('stages.intro')}</Text>
            <StageLists stages={stages} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function StageLists({ stages }: { stages: Stage[] }) {
  const { t } = useTranslation('pipeline');
  const reorder = useReorderStages();
  const openStages = stages.filter(stage => stage.kind === 'open');
  const closedStages = stages.filter(stage => stage.kind !== 'open');

  function moveStage(fromIndex: number, toIndex: number) {
    reorder.mutate([...moveItem(openStages, fromIndex, toIndex), ...closedStages]);
  }

  return (
    <>
      <SectionLabel>{t('stages.open')}</SectionLabel>
      <ListPanel>
        {openStages.map((stage, index) => (
          <StageRow key={stage.id} stage={stage}>
            <ReorderControl
              name={stage.name}
              index={index}
              itemCount={openStages.length}
              onMove={moveStage}
            />
          </StageRow>
        ))}
      </ListPanel>
      <SectionLabel>{t('stages.closed')}</SectionLabel>
      <ListPanel>
        {closedStages.map(stage => (
          <StageRow key={stage.id} stage={stage} />
        ))}
      </ListPanel>
    </>
  );
}

function StageRow({ stage, children }: { stage: Stage; children?: ReactNode }) {
  const navigation = useAppNavigation();
  const forecast = useForecast().data;
  const dealCount = forecast && formatDealCount(getStageTotal(forecast, stage.id).dealCount);
  return (
    <Row gap="none">
      <ListRow
        leading={<StageDot stage={stage} />}
        title={stage.name}
        subtitle={[formatPercent(stage.probability), dealCount].filter(Boolean).join(' · ')}
        hasChevron={!children}
        onPress={() => navigation.push('StageForm', { stageId: stage.id })}
        style={styles.row}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
