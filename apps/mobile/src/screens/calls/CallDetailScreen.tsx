import ContactRound from 'lucide-react-native/icons/contact-round';
import { useTranslation } from 'react-i18next';

import { CallBackActions, CallSummary, Transcript, useCall } from '@/calls';
import {
  IconButton,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
} from '@/design';
import type { ScreenProps } from '@/navigation';

export function CallDetailScreen({ route, navigation }: ScreenProps<'CallDetail'>) {
  const { t } = useTranslation('calls');
  const query = useCall(route.params.callId);
  const { contactId, fromNumber } = query.data ?? {};
  const contactButton = contactId ? (
    <IconButton
      icon={ContactRound}
      label={t('detail.viewContact')}
      onPress={() => navigation.navigate('ContactDetail', { contactId })}
    />
  ) : null;
  return (
    <Screen
      header={<StackHeader title={t('detail.title')} actions={contactButton} />}
      footer={fromNumber ? <CallBackActions phone={fromNumber} /> : null}
    >
      <QueryView query={query} skeleton={<PanelSkeleton />}>
        {call => (
          <ScrollContent onRefresh={query.refetch}>
            <CallSummary call={call} />
            <SectionLabel>{t('detail.transcript')}</SectionLabel>
            <Transcript call={call} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
