import type { ComposeSource } from '@/email';
import type { AreaRoutes } from '@/navigation';

import { EmailChannelScreen } from './EmailChannelScreen';
import { EmailComposeScreen } from './EmailComposeScreen';
import { EmailScreen } from './EmailScreen';

export type EmailParamList = {
  Email: { conversationId: string; messageId?: string };
  EmailCompose: ComposeSource | { contactId?: string } | undefined;
  EmailChannel: undefined;
};

export const emailRoutes: AreaRoutes = {
  screens: {
    Email: { component: EmailScreen, path: 'email/:conversationId' },
    EmailCompose: { component: EmailComposeScreen },
    EmailChannel: { component: EmailChannelScreen, path: 'channels/email', role: 'owner' },
  },
};
