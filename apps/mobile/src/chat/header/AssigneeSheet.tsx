import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { useUpdateConversation } from '@/conversations';
import { Avatar, IconTile, InlineError, ListSkeleton, OptionSheet, type Option } from '@/design';
import { useMembers, useSession } from '@/state';

const AVATAR_SIZE = 36;

interface AssigneeSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function AssigneeSheet({ conversation, ...sheetProps }: AssigneeSheetProps) {
  const { t } = useTranslation('chat');
  const memberId = useSession().member.id;
  const membersQuery = useMembers();
  const updateConversation = useUpdateConversation();
  const memberOptions = (membersQuery.data ?? []).map(
    ({ id, displayName, role }): Option<string | null> => ({
      value: id,
      label: id === memberId ? t('assign.me', { name: displayName }) : displayName,
      description: t(`assign.roles.${role}`),
      leading: <Avatar name={displayName} size={AVATAR_SIZE} />,
    }),
  );
  const unassignedOption = {
    value: null,
    label: t('header.unassigned'),
    leading: <IconTile icon={UserX} tone="neutral" size={AVATAR_SIZE} />,
  };
  return (
    <OptionSheet
      {...sheetProps}
      title={t('assign.title')}
      options={[...memberOptions, unassignedOption]}
      value={conversation.assigneeId}
      onSelect={assigneeId => updateConversation.mutate({ id: conversation.id, assigneeId })}
    >
      {membersQuery.isLoading && <ListSkeleton rowCount={2} />}
      {!membersQuery.data && !membersQuery.isLoading && (
        <InlineError onRetry={() => void membersQuery.refetch()} />
      )}
    </OptionSheet>
  );
}
