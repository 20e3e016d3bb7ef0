import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Deal, Stage } from '@/api/generated';
import { Button, Row } from '@/design';
import { MoveDealSheet } from './MoveDealSheet';
import { useMoveDeal } from './useMoveDeal';

interface DealActionsProps {
  deal: Deal;
  stages: readonly Stage[];
}

export function DealActions({ deal, stages }: DealActionsProps) {
  const { t } = useTranslation('pipeline');
  const moveDeal = useMoveDeal();
  const [isChoosingStage, setIsChoosingStage] = useState(false);
  const isOpen = stages.some(stage => stage.id === deal.stageId && stage.kind === 'open');
  const wonStage = stages.find(stage => stage.kind === 'won');

  return (
    <Row>
      <Button
        variant="secondary"
        icon={ArrowRightLeft}
        label={t('move.title')}
        requiresNetwork
        onPress={() => setIsChoosingStage(true)}
        style={styles.button}
      />
      {isOpen && wonStage && (
        <Button
          icon={Trophy}
          label={wonStage.name}
          accessibilityLabel={t('move.toStage', { stage: wonStage.name })}
          requiresNetwork
          onPress={() => moveDeal(deal, wonStage)}
          style={styles.button}
        />
      )}
      <MoveDealSheet
        deal={isChoosingStage ? deal : null}
        stages={stages}
        onMove={moveDeal}
        onClose={() => setIsChoosingStage(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
