import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { STATUS_ICONS } from '@/conversations';
import { EmptyState, NoResults } from '@/design';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/state';
import { INBOX_CHANNEL_KINDS } from './channelStatus';
import { isNarrowed, type InboxFilters } from './filters';

interface InboxEmptyStateProps {
  filters: InboxFilters;
  needsChannel: boolean;
  onClearFilters: () => void;
}

export function InboxEmptyState({ filters, needsChannel, onClearFilters }: InboxEmptyStateProps) {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const isOwner = useSession().member.role === 'owner';

  if (isNarrowed(filters)) {
    return <NoResults onClear={onClearFilters} />;
  }
  if (filters.status === 'pending') {
    return (
      <EmptyState
        icon={STATUS_ICONS.pending}
        title={t('empty.pending')}
        message={t('empty.noPending')}
      />
    );
  }
  if (filters.status === 'closed') {
    return (
      <EmptyState
        icon={STATUS_ICONS.closed}
        title={t('empty.closed')}
        message={t('empty.noClosed')}
      />
    );
  }
  if (!needsChannel) {
    return <EmptyState icon={Inbox} title={t('empty.upToDate')} message={t('empty.noOpen')} />;
  }
  const connectAction = {
    label: t('empty.connectAction'),
    onPress: () => navigation.navigate('Channels'),
  };
  return (
    <EmptyState
      icon={Inbox}
      satellites={INBOX_CHANNEL_KINDS}
      title={t('empty.title')}
      message={t(isOwner ? 'empty.connect' : 'empty.askOwner')}
      action={isOwner ? connectAction : undefined}
    />
  );
}
