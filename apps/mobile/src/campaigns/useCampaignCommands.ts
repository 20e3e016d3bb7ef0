import { useTranslation } from 'react-i18next';
import type { CampaignAction } from '@/api/campaignsApi';
import type { Campaign } from '@/api/generated';
import { useConfirm } from '@/design';
import { useErrorToast } from '@/forms';
import { useAppNavigation } from '@/navigation';
import { useCampaignAction, useDeleteCampaign } from './queries';

/** The commands of the detail screen, with their confirmations. A failure shows a toast. */
export function useCampaignCommands({ id: campaignId }: Campaign) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast('campaigns');
  const campaignAction = useCampaignAction();
  const deleteCampaign = useDeleteCampaign();

  function runAction(action: CampaignAction, onSuccess?: (campaign: Campaign) => void) {
    campaignAction.mutate({ campaignId, action }, { onSuccess, onError: showError });
  }

  async function confirmCommand(command: 'cancel' | 'delete', onConfirm: () => void) {
    const isConfirmed = await confirm({
      title: t(`${command}.title`),
      message: t(`${command}.message`),
      confirmLabel: t(`${command}.confirm`),
      cancelLabel: t(`${command}.keep`),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
    }
  }

  return {
    isPending: campaignAction.isPending || deleteCampaign.isPending,
    edit: () => navigation.navigate('CampaignEditor', { campaignId }),
    pause: () => runAction('pause'),
    resume: () => runAction('resume'),
    unschedule: () => runAction('unschedule'),
    duplicate: () =>
      runAction('duplicate', copy => navigation.replace('CampaignEditor', { campaignId: copy.id })),
    cancel: () => void confirmCommand('cancel', () => runAction('cancel')),
    delete: () =>
      void confirmCommand('delete', () =>
        deleteCampaign.mutate(campaignId, {
          onSuccess: () => navigation.goBack(),
          onError: showError,
        }),
      ),
  };
}
