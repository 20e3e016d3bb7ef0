import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '@/api/generated';
import { Button, ListPanel, ListRow, Sheet, useConfirm } from '@/design';
import { formatDate, useTimeZone } from '@/format';
import { useErrorToast } from '@/forms';
import { InvitationCard } from './InvitationCard';
import { useRevokeInvitation } from './queries';

export function InvitationList({ invitations }: { invitations: Invitation[] }) {
  const { t } = useTranslation('team');
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const showError = useErrorToast('team');
  const revokeInvitation = useRevokeInvitation();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = invitations.find(({ id }) => id === selectedId);

  async function confirmRevocation({ id, name }: Invitation) {
    setSelectedId(undefined);
    const isConfirmed = await confirm({
      title: t('invitation.revokeTitle', { name }),
      message: t('invitation.revokeMessage'),
      confirmLabel: t('invitation.revoke'),
      cancelLabel: t('invitation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeInvitation.mutate(id, {
        onError: showError,
      });
    }
  }

  return (
    <>
      <ListPanel>
        {invitations.map(({ id, name, role, expiresAt }) => (
          <ListRow
            key={id}
            icon={Ticket}
            tone="warning"
            title={name}
            subtitle={t('invitation.summary', {
              role: t(`roles.${role}`),
              date: formatDate(expiresAt, timeZone),
            })}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListPanel>
      {selected && (
        <Sheet isOpen title={selected.name} onClose={() => setSelectedId(undefined)}>
          <InvitationCard invitation={selected} />
          <Button
            variant="dangerLink"
            label={t('invitation.revoke')}
            requiresNetwork
            onPress={() => confirmRevocation(selected)}
          />
        </Sheet>
      )}
    </>
  );
}
