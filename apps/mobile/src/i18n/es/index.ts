import { assistant } from './assistant';
import { attachments } from './attachments';
import { auth } from './auth';
import { bots } from './bots';
import { calendar } from './calendar';
import { calls } from './calls';
import { campaigns } from './campaigns';
import { channels } from './channels';
import { chat } from './chat';
import { common } from './common';
import { company } from './company';
import { contacts } from './contacts';
import { design } from './design';
import { email } from './email';
import { format } from './format';
import { inbox } from './inbox';
import { more } from './more';
import { notifications } from './notifications';
import { pipeline } from './pipeline';
import { settings } from './settings';
import { team } from './team';
import { templates } from './templates';

/** One namespace per area. `errors` and `fieldErrors` in any of them translate API error codes. */
export const es = {
  assistant,
  attachments,
  auth,
  bots,
  calendar,
  calls,
  campaigns,
  channels,
  chat,
  common,
  company,
  contacts,
  design,
  email,
  format,
  inbox,
  more,
  notifications,
  pipeline,
  settings,
  team,
  templates,
};
