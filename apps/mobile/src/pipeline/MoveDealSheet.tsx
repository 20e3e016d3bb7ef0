import { useTranslation } from 'react-i18next';
import type { Deal, Stage } from '@/api/generated';
import { OptionSheet } from '@/design';
import { getStageOptions } from './stageOptions';

interface MoveDealSheetProps {
  /** The sheet is open while there is a deal. */
  deal: Deal | null;
  stages: readonly Stage[];
  onMove: (deal: Deal, stage: Stage) => void;
  onClose: () => void;
}

export function MoveDealSheet({ deal, stages, onMove, onClose }: MoveDealSheetProps) {
  const { t } = useTranslation('pipeline');

  function moveTo(stageId: string) {
    const stage = stages.find(item => item.id === stageId);
    if (deal && stage) {
      onMove(deal, stage);
    }
  }

  return (
    <OptionSheet
      isOpen={deal !== null}
      title={t('move.title')}
      message={deal?.title}
      options={getStageOptions(stages)}
      value={deal?.stageId}
      onSelect={moveTo}
      onClose={onClose}
    />
  );
}
