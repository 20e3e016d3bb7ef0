import { useTranslation } from 'react-i18next';
import { useContact } from '@/contacts';
import { PanelSkeleton, QueryView, Screen, StackHeader } from '@/design';
import { ChannelChoice, RecipientSearch } from '@/inbox';
import type { ScreenProps } from '@/navigation';

export function NewConversationScreen({ route }: ScreenProps<'NewConversation'>) {
  const { t } = useTranslation('inbox');
  const contactId = route.params?.contactId;
  const contactQuery = useContact(contactId);

  return (
    <Screen header={<StackHeader title={t('newConversation.title')} />}>
      {contactId ? (
        <QueryView query={contactQuery} skeleton={<PanelSkeleton />}>
          {contact => <ChannelChoice contact={contact} />}
        </QueryView>
      ) : (
        <RecipientSearch />
      )}
    </Screen>
  );
}
