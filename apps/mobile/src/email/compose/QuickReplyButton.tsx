import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFillQuickReply, useQuickReplies } from '@/chat';
import { ActionSheet, IconButton } from '@/design';

interface QuickReplyButtonProps {
  contactName: string;
  onSelect: (text: string) => void;
}

/** Renders nothing until the team has a quick reply. */
export function QuickReplyButton({ contactName, onSelect }: QuickReplyButtonProps) {
  const { t } = useTranslation('chat');
  const { data: replies = [] } = useQuickReplies();
  const fillReply = useFillQuickReply(contactName);
  const [isOpen, setIsOpen] = useState(false);
  if (replies.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Zap}
        variant="raised"
        label={t('quickReplies.title')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('quickReplies.title')}
        actions={replies.map(({ shortcut, body }) => ({
          label: `/${shortcut}`,
          description: fillReply(body),
          onPress: () => onSelect(fillReply(body)),
        }))}
      />
    </>
  );
}
