import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@/api/generated';
import { ActionSheet, Avatar, ListPanel, ListRow, useConfirm, useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useSession } from '@/state';
import { useChangeRole, useRemoveMember } from './queries';

export function MemberList({ members }: { members: Member[] }) {
  const { t } = useTranslation('team');
  const ownId = useSession().member.id;
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast('team');
  const changeRole = useChangeRole();
  const removeMember = useRemoveMember();
  const [selected, setSelected] = useState<Member>();
  const ownerCount = members.filter(({ role }) => role === 'owner').length;

  async function confirmRoleChange({ id, displayName: name }: Member, role: Member['role']) {
    const isConfirmed = await confirm({
      title: t(`members.changeTo.${role}.title`, { name }),
      message: t(`members.changeTo.${role}.message`),
      confirmLabel: t(`members.changeTo.${role}.label`),
    });
    if (isConfirmed) {
      changeRole.mutate({ id, role }, { onError: showError });
    }
  }

  async function confirmRemoval({ id, displayName: name, role }: Member) {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', { name }),
      message: t(role === 'owner' ? 'members.removeOwnerMessage' : 'members.removeMessage'),
      confirmLabel: t('members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember.mutate(id, {
        onSuccess: () => showToast({ message: t('members.removed', { name }) }),
        onError: showError,
      });
    }
  }

  function listActions(member: Member) {
    const otherRole = member.role === 'owner' ? 'agent' : 'owner';
    const isLastOwner = member.role === 'owner' && ownerCount === 1;
    return [
      {
        icon: otherRole === 'owner' ? ShieldCheck : User,
        label: t(`members.changeTo.${otherRole}.label`),
        description: t(isLastOwner ? 'errors.last_owner' : `roleDescriptions.${otherRole}`),
        disabled: isLastOwner,
        onPress: () => void confirmRoleChange(member, otherRole),
      },
      // Leaving is deleting one's own account, which Ajustes confirms with the password.
      member.id !== ownId && {
        icon: UserMinus,
        label: t('members.remove'),
        isDestructive: true,
        onPress: () => void confirmRemoval(member),
      },
    ];
  }

  return (
    <>
      <ListPanel>
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} size={38} />}
            title={
              member.id === ownId
                ? t('members.you', { name: member.displayName })
                : member.displayName
            }
            subtitle={`${t(`roles.${member.role}`)}\n${member.email}`}
            onPress={() => setSelected(member)}
          />
        ))}
      </ListPanel>
      {selected && (
        <ActionSheet
          isOpen
          title={selected.displayName}
          message={selected.email ?? undefined}
          actions={listActions(selected)}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}
