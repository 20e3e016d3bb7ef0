import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';

import type { Call } from '@/api/generated';
import type { BadgeProps } from '@/design';
import { formatPhone } from '@/format';
import { i18n } from '@/i18n';

const OUTCOME_STYLES = {
  resolved: { tone: 'success', icon: CircleCheck },
  appointment: { tone: 'assistant', icon: CalendarCheck },
  transferred: { tone: 'accent', icon: PhoneForwarded },
  missed: { tone: 'danger', icon: PhoneMissed },
} as const;

export function getCallerName({ contactName, fromNumber }: Call): string {
  return contactName || (fromNumber ? formatPhone(fromNumber) : i18n.t('calls:hiddenNumber'));
}

export function getOutcomeBadge({ outcome, isInProgress }: Call): BadgeProps {
  return isInProgress
    ? { label: i18n.t('calls:inProgress'), tone: 'warning', icon: PhoneCall }
    : { label: i18n.t(`calls:outcomes.${outcome}`), ...OUTCOME_STYLES[outcome] };
}
