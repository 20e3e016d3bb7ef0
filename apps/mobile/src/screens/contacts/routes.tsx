import type { AreaRoutes } from '@/navigation';

export type ContactsParamList = {
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string } | undefined;
};

export const contactsRoutes: AreaRoutes = {};
