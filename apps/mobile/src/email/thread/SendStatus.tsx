import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/design';

interface SendStatusProps {
  state: 'queued' | 'sent';
}

export function SendStatus({ state }: SendStatusProps) {
  const { t } = useTranslation('email');
  return (
    <Row gap="xs" justify="flex-end">
      <Icon icon={state === 'queued' ? Clock : Check} size={13} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {t(`thread.${state}`)}
      </Text>
    </Row>
  );
}
