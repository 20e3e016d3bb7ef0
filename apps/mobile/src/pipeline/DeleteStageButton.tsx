import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import type { Stage } from '@/api/generated';
import { Button, OptionSheet, Text, useConfirm, useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { getStageTotal } from './dealMove';
import { useDeleteStage } from './mutations';
import { useForecast } from './queries';
import { getStageOptions } from './stageOptions';

interface DeleteStageButtonProps {
  stage: Stage;
  stages: readonly Stage[];
  onDeleted: () => void;
}

/** Deletes a stage, first asking where its deals go if it has any. */
export function DeleteStageButton({ stage, stages, onDeleted }: DeleteStageButtonProps) {
  const { t } = useTranslation('pipeline');
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast('pipeline');
  const deletion = useDeleteStage(stage.id);
  const { dealCount } = getStageTotal(useForecast().data, stage.id);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const otherStages = stages.filter(other => other.id !== stage.id);

  async function deleteStage(targetStageId?: string) {
    try {
      await deletion.mutateAsync(targetStageId);
      onDeleted();
      showToast({ message: t('stages.deleted') });
    } catch (error) {
      if (hasErrorCode(error, 'stage_has_deals')) {
        setIsChoosingTarget(true);
      } else {
        showError(error);
      }
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('stages.deleteTitle', { name: stage.name }),
      message: t('stages.deleteMessage'),
      confirmLabel: t('stages.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteStage();
    }
  }

  if (otherStages.every(other => other.kind !== stage.kind)) {
    return (
      <Text variant="caption" color="textMuted">
        {t('stages.onlyStage')}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="dangerLink"
        icon={Trash}
        label={t('stages.delete')}
        isBusy={deletion.isPending}
        requiresNetwork
        onPress={() => (dealCount > 0 ? setIsChoosingTarget(true) : void confirmDeletion())}
      />
      <OptionSheet
        isOpen={isChoosingTarget}
        title={t('stages.moveTitle')}
        message={t('stages.moveMessage', { name: stage.name })}
        options={getStageOptions(otherStages)}
        value={undefined}
        onSelect={targetStageId => void deleteStage(targetStageId)}
        onClose={() => setIsChoosingTarget(false)}
      />
    </>
  );
}
