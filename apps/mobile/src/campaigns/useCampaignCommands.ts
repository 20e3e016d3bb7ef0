import { useTranslation } from 'react-i18next';
import type { CampaignAction } from '@/api/campaignsApi';
import type { Campaign } from '@/api/generated';
import { getFirstErrorMessage } from '@/contacts';
import { useConfirm, useToast } from '@/design';
import { useAppNavigation } from '@/navigation';
import { useCampaignAction, useDeleteCampaign } from './queries';

/** The commands of the detail screen, with their confirmations. A failure shows a toast. */
export function useCampaignCommands({ id: campaignId }: Campaign) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const campaignAction = useCampaignAction();
  const deleteCampaign = useDeleteCampaign();

  function onError(error: unknown) {
    showToast({ message: getFirstErrorMessage(error, 'campaigns'), tone: 'danger' });
  }

  function runAction(action: CampaignAction, onSuccess?: (campaign: Campaign) => void) {
    campaignAction.mutate({ campaignId, action }, { onSuccess, onError });
  }

  async function confirmThen(command: 'cancel' | 'delete', run: () => void) {
    const isConfirmed = await confirm({
      title: t(`${command}.title`),
      message: t(`${command}.message`),
      confirmLabel: t(`${command}.confirm`),
      cancelLabel: t(`${command}.keep`),
      isDestructive: true,
    });
    if (isConfirmed) {
      run();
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
    cancel: () => void confirmThen('cancel', () => runAction('cancel')),
    delete: () =>
      void confirmThen('delete', () =>
        deleteCampaign.mutate(campaignId, { onSuccess: () => navigation.goBack(), onError }),
      ),
  };
}
