import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PanelSkeleton, QueryView, Screen, ScrollContent, StackHeader } from '@/design';
import { EmailAccountForm, EmailAccountStatus, useEmailSetup } from '@/email';

export function EmailChannelScreen() {
  const { t } = useTranslation('email');
  const query = useEmailSetup();
  const [isEditing, setIsEditing] = useState(false);

  if (query.data?.isAvailable && (isEditing || !query.data.account)) {
    return <EmailAccountForm account={query.data.account} onSaved={() => setIsEditing(false)} />;
  }
  return (
    <Screen header={<StackHeader title={t('channel.title')} />}>
      <QueryView query={query} skeleton={<PanelSkeleton />}>
        {({ isAvailable, account }) =>
          isAvailable && account ? (
            <ScrollContent onRefresh={query.refetch}>
              <EmailAccountStatus account={account} onEdit={() => setIsEditing(true)} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon={Mail}
              title={t('channel.unavailable.title')}
              message={t('channel.unavailable.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
