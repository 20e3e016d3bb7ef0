import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/api/generated';
import { IconButton } from '@/design';
import { formatPercent } from '@/format';
import { useNative } from '@/native';

import { AttachmentMenu } from './AttachmentMenu';
import { FileCard } from './FileCard';
import { useAttachmentActions, useDownloadProgress } from './useAttachmentActions';

interface AttachmentCardProps {
  attachment: Attachment;
  onLongPress: () => void;
  /** Shown after the download button. */
  menuButton?: ReactNode;
}

/** A file's name, size and download button. A tap opens it. */
export function AttachmentCard({ attachment, onLongPress, menuButton }: AttachmentCardProps) {
  const { t } = useTranslation('attachments');
  const { open, download } = useAttachmentActions();
  const progress = useDownloadProgress(attachment.id);
  if (attachment.state !== 'ready') {
    return <FileCard file={attachment} status={t(`states.${attachment.state}`)} />;
  }
  return (
    <FileCard
      file={attachment}
      status={
        progress === undefined
          ? undefined
          : t('downloading', { percent: formatPercent(progress * 100) })
      }
      onPress={() => open(attachment)}
      onLongPress={onLongPress}
      trailing={
        <>
          <IconButton
            icon={Download}
            color="textMuted"
            label={t('downloadFile', { name: attachment.fileName })}
            isBusy={progress !== undefined}
            onPress={() => download(attachment)}
          />
          {menuButton}
        </>
      }
    />
  );
}

interface AttachmentRowProps {
  attachment: Attachment;
}

/** An `AttachmentCard` with its own menu, which a button or a long press opens. */
export function AttachmentRow({ attachment }: AttachmentRowProps) {
  const { t } = useTranslation('attachments');
  const { haptics } = useNative();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu() {
    haptics.trigger('longPress');
    setIsMenuOpen(true);
  }

  return (
    <>
      <AttachmentCard
        attachment={attachment}
        onLongPress={openMenu}
        menuButton={
          <IconButton
            icon={EllipsisVertical}
            color="textMuted"
            label={t('options', { name: attachment.fileName })}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <AttachmentMenu attachment={attachment} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
