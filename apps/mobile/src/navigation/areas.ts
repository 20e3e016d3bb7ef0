import { assistantRoutes } from '@/screens/assistant/routes';
import { authRoutes } from '@/screens/auth/routes';
import { botsRoutes } from '@/screens/bots/routes';
import { calendarRoutes } from '@/screens/calendar/routes';
import { callsRoutes } from '@/screens/calls/routes';
import { campaignsRoutes } from '@/screens/campaigns/routes';
import { channelsRoutes } from '@/screens/channels/routes';
import { chatRoutes } from '@/screens/chat/routes';
import { companyRoutes } from '@/screens/company/routes';
import { contactsRoutes } from '@/screens/contacts/routes';
import { emailRoutes } from '@/screens/email/routes';
import { inboxRoutes } from '@/screens/inbox/routes';
import { moreRoutes } from '@/screens/more/routes';
import { pipelineRoutes } from '@/screens/pipeline/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { teamRoutes } from '@/screens/team/routes';
import type { AreaRoutes } from './types';

/** Tabs and Más entries appear in this order. */
export const areas: AreaRoutes[] = [
  authRoutes,
  inboxRoutes,
  emailRoutes,
  contactsRoutes,
  pipelineRoutes,
  calendarRoutes,
  assistantRoutes,
  botsRoutes,
  campaignsRoutes,
  callsRoutes,
  chatRoutes,
  channelsRoutes,
  teamRoutes,
  companyRoutes,
  settingsRoutes,
  moreRoutes,
];
