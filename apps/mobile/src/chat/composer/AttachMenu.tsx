import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENT_BYTES } from '@/attachments';
import { ActionSheet, IconTile } from '@/design';
import { formatFileSize } from '@/format';
import type { FileKind } from '@/native';

interface AttachMenuProps {
  isOpen: boolean;
  onClose: () => void;
  onPickFiles: (kind: FileKind) => void;
  onChooseTemplate?: () => void;
  onStartNote?: () => void;
}

export function AttachMenu({
  onPickFiles,
  onChooseTemplate,
  onStartNote,
  ...sheetProps
}: AttachMenuProps) {
  const { t } = useTranslation('chat');
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          leading: <IconTile icon={ImageIcon} />,
          label: t('composer.media'),
          onPress: () => onPickFiles('media'),
        },
        {
          leading: <IconTile icon={FileText} />,
          label: t('composer.document'),
          description: t('composer.sizeLimit', { limit: formatFileSize(MAX_ATTACHMENT_BYTES) }),
          onPress: () => onPickFiles('any'),
        },
        onChooseTemplate && {
          leading: <IconTile icon={LayoutTemplate} tone="success" />,
          label: t('composer.template'),
          onPress: onChooseTemplate,
        },
        onStartNote && {
          leading: <IconTile icon={Lock} tone="warning" />,
          label: t('composer.note'),
          description: t('composer.noteHint'),
          onPress: onStartNote,
        },
      ]}
    />
  );
}
