import Download from 'lucide-react-native/icons/download';
import Forward from 'lucide-react-native/icons/forward';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/design';

import { FileSummary } from './FileCard';
import { useAttachmentActions } from './useAttachmentActions';

interface AttachmentMenuProps {
  attachment: Attachment;
  extraActions?: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** The long-press menu. It is open while it is mounted. */
export function AttachmentMenu({ attachment, extraActions = [], onClose }: AttachmentMenuProps) {
  const { t } = useTranslation('attachments');
  const { forward, download, share } = useAttachmentActions();
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      header={<FileSummary file={attachment} />}
      actions={[
        { icon: Forward, label: t('forward.action'), onPress: () => forward(attachment) },
        { icon: Download, label: t('download'), onPress: () => download(attachment) },
        { icon: Share2, label: t('share'), onPress: () => share(attachment) },
        ...extraActions,
      ]}
    />
  );
}
