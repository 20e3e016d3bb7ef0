import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@/api/generated/types.gen';
import { ActionSheet, IconButton, useConfirm, useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/state';
import { ContactPickerSheet } from './ContactPickerSheet';
import { getContactName } from './labels';
import { useDeleteContact } from './queries';
import { useFileExport } from './useFileExport';

export function ContactMenu({ contact }: { contact: Contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast('contacts');
  const isOwner = useSession().member.role === 'owner';
  const [openSheet, setOpenSheet] = useState<'menu' | 'merge'>();
  const deleteContact = useDeleteContact();
  const fileExport = useFileExport();
  const name = getContactName(contact);
  const closeSheet = () => setOpenSheet(undefined);

  function exportData() {
    fileExport.mutate({
      path: `/contacts/${contact.id}/export`,
      name: t('detail.exportFileName', { name }),
      mimeType: 'application/zip',
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteContact.mutateAsync(contact.id);
      // The screens below may show the erased conversations, deals or appointments.
      navigation.popToTop();
      showToast({ message: t('delete.done') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('detail.menu')}
        isBusy={fileExport.isPending || deleteContact.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          { icon: Merge, label: t('detail.merge'), onPress: () => setOpenSheet('merge') },
          isOwner && {
            icon: Download,
            label: t('detail.export'),
            description: t('detail.exportHint'),
            onPress: exportData,
          },
          {
            icon: Trash,
            label: t('delete.action'),
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
      <ContactPickerSheet
        isOpen={openSheet === 'merge'}
        title={t('merge.pickTitle')}
        excludedId={contact.id}
        onClose={closeSheet}
        onSelect={other =>
          navigation.navigate('ContactMerge', { contactId: contact.id, otherId: other.id })
        }
      />
    </>
  );
}
