import Users from 'lucide-react-native/icons/users';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactFormScreen } from './ContactFormScreen';
import { ContactImportScreen } from './ContactImportScreen';
import { ContactMergeScreen } from './ContactMergeScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactsParamList = {
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string } | undefined;
  ContactMerge: { contactId: string; otherId: string };
  ContactImport: undefined;
};

export const contactsRoutes: AreaRoutes = {
  tab: {
    name: 'Contacts',
    component: ContactsScreen,
    icon: Users,
    getLabel: () => i18n.t('contacts:title'),
  },
  screens: {
    ContactDetail: { component: ContactDetailScreen, path: 'contact/:contactId' },
    ContactForm: { component: ContactFormScreen, path: 'contact-form/:contactId?' },
    ContactMerge: { component: ContactMergeScreen, path: 'contact-merge/:contactId/:otherId' },
    ContactImport: { component: ContactImportScreen, path: 'contact-import' },
  },
};
