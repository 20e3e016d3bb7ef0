import ContactRound from 'lucide-react-native/icons/contact-round';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { CallBackActions, CallSummary, Transcript, useCall } from '@/calls';
import {
  IconButton,
  NotFoundScreen,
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
  if (hasErrorCode(query.error, 'not_found')) {
    return <NotFoundScreen icon={PhoneOff} title={t('detail.notFound')} />;
  }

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
