import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Deal } from '@/api/generated';
import { ActionSheet, IconButton, useConfirm, useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useAppNavigation } from '@/navigation';
import { useDeleteDeal } from './mutations';

export function DealMenu({ deal }: { deal: Deal }) {
  const { t } = useTranslation('pipeline');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast('pipeline');
  const deletion = useDeleteDeal();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteDeal() {
    const isConfirmed = await confirm({
      title: t('deal.deleteTitle', { title: deal.title }),
      message: t('deal.deleteMessage'),
      confirmLabel: t('deal.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deletion.mutateAsync(deal.id);
      navigation.goBack();
      showToast({ message: t('deal.deleted') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('deal.menu')}
        isBusy={deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('deal.schedule'),
            icon: CalendarPlus,
            onPress: () => navigation.push('AppointmentForm', { contactId: deal.contactId }),
          },
          {
            label: t('deal.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => void deleteDeal(),
          },
        ]}
      />
    </>
  );
}
