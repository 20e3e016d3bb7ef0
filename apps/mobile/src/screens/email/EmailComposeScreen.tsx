import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { useContact } from '@/contacts';
import { EmptyState, PanelSkeleton, QueryView, Screen, StackHeader } from '@/design';
import { ComposeForm, useEmailChannel, type ComposeSource } from '@/email';
import { useHasRoute, type ScreenProps } from '@/navigation';

export function EmailComposeScreen({ route, navigation }: ScreenProps<'EmailCompose'>) {
  const { t } = useTranslation('email');
  const { query, channel } = useEmailChannel();
  const canConnect = useHasRoute('EmailChannel');
  const params = route.params ?? {};
  const contactQuery = useContact('mode' in params ? undefined : params.contactId);
  const source: ComposeSource =
    'mode' in params ? params : { mode: 'new', address: contactQuery.data?.email };

  if (channel?.displayName && channel.rules && !contactQuery.isLoading) {
    return (
      <ComposeForm
        source={source}
        ownAddress={channel.displayName}
        maxFileCount={channel.rules.maxAttachments}
        onQueued={navigation.goBack}
      />
    );
  }
  const connectAction = {
    label: t('compose.notConnected.action'),
    onPress: () => navigation.navigate('EmailChannel'),
  };
  return (
    <Screen header={<StackHeader title={t(`compose.title.${source.mode}`)} />}>
      <QueryView<unknown>
        query={contactQuery.isLoading ? contactQuery : query}
        skeleton={<PanelSkeleton heights={[52, 52, 170]} />}
      >
        {() => (
          <EmptyState
            icon={Mail}
            title={t('compose.notConnected.title')}
            message={t(`compose.notConnected.${canConnect ? 'ownerMessage' : 'agentMessage'}`)}
            action={canConnect ? connectAction : undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
