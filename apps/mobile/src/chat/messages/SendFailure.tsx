import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, spacing, Text } from '@/design';

interface SendFailureProps {
  reason: string;
  onRetry: () => void;
  isRetrying?: boolean;
  onDiscard?: () => void;
}

export function SendFailure({ reason, onRetry, isRetrying, onDiscard }: SendFailureProps) {
  const { t } = useTranslation('chat');
  return (
    <Column gap="none" align="flex-end" style={styles.failure}>
      <Text variant="caption" color="danger" align="right">
        {`${t('delivery.failed')}. ${reason}`}
      </Text>
      <Row gap="lg" style={styles.actions}>
        {onDiscard && <Button variant="muted" label={t('delivery.discard')} onPress={onDiscard} />}
        <Button
          variant="link"
          icon={RotateCw}
          label={t('delivery.retry')}
          isBusy={isRetrying}
          onPress={onRetry}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'flex-end', maxWidth: '84%', marginTop: spacing.xs },
  actions: { marginVertical: -6 },
});
