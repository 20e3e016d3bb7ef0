import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '@/design';
import { useAppNavigation } from '@/navigation';

/** Replaces a chat or an email that was deleted, or that the member can no longer see. */
export function UnavailableScreen() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon={MessageCircleOff}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{
          label: t('unavailable.back'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
        }}
      />
    </Screen>
  );
}
