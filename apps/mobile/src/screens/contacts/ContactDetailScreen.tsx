import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import type { ContactDetail } from '@/api/generated/types.gen';
import { ContactAppointmentsSection } from '@/calendar';
import { ContactActions } from '@/contacts/ContactActions';
import { ContactChannels } from '@/contacts/ContactChannels';
import { ContactMenu } from '@/contacts/ContactMenu';
import { ContactProfile } from '@/contacts/ContactProfile';
import { useContact } from '@/contacts/queries';
import {
  Banner,
  IconButton,
  NotesSection,
  NotFoundScreen,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '@/design';
import { formatDate, useTimeZone } from '@/format';
import type { ScreenProps } from '@/navigation';
import { ContactDealsSection } from '@/pipeline';

export function ContactDetailScreen({ route, navigation }: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation('contacts');
  const { contactId } = route.params;
  const query = useContact(contactId);

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <NotFoundScreen
        icon={UserX}
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
      />
    );
  }
  const actions = query.data && (
    <>
      <IconButton
        icon={Pencil}
        label={t('form.editTitle')}
        onPress={() => navigation.push('ContactForm', { contactId })}
      />
      <ContactMenu contact={query.data} />
    </>
  );
  return (
    <Screen header={<StackHeader actions={actions} />}>
      <QueryView query={query} skeleton={<PanelSkeleton heights={[170, 56, 112, 64]} />}>
        {contact => (
          <ScrollContent onRefresh={query.refetch}>
            <ContactSections contact={contact} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ContactSections({ contact }: { contact: ContactDetail }) {
  const { t } = useTranslation('contacts');
  const timeZone = useTimeZone();
  const optOutMessage = contact.optOutAt
    ? t('detail.optedOutSince', { date: formatDate(contact.optOutAt, timeZone) })
    : t('optedOut');
  return (
    <>
      <ContactProfile contact={contact} />
      <ContactActions contact={contact} />
      {contact.optOut && <Banner tone="warning" icon={BellOff} message={optOutMessage} />}
      <ContactChannels contact={contact} />
      <ContactDealsSection contactId={contact.id} />
      <ContactAppointmentsSection contactId={contact.id} />
      <NotesSection notes={contact.notes} />
      <Text variant="caption" color="textMuted" align="center">
        {t('detail.createdAt', { date: formatDate(contact.createdAt, timeZone) })}
      </Text>
    </>
  );
}
