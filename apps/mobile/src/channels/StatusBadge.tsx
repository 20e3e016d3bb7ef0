import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Channel } from '@/api/generated';
import { Badge, type BadgeProps } from '@/design';

const APPEARANCES: Record<Channel['status'], Omit<BadgeProps, 'label'>> = {
  disconnected: { tone: 'neutral' },
  connecting: { tone: 'warning', icon: Clock },
  connected: { tone: 'success', icon: Check },
  error: { tone: 'danger', icon: TriangleAlert },
};

export function StatusBadge({ status }: Pick<Channel, 'status'>) {
  const { t } = useTranslation('channels');
  return <Badge label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
