import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text, useToast } from '@/design';
import { useNative } from '@/native';

interface CopyableValueProps {
  label: string;
  value: string;
  copyLabel: string;
  testID?: string;
}

export function CopyableValue({ label, value, copyLabel, testID }: CopyableValueProps) {
  const { t } = useTranslation('email');
  const { clipboard } = useNative();
  const showToast = useToast();

  async function copyValue() {
    await clipboard.copyText(value);
    showToast({ message: t('channel.copied'), tone: 'success' });
  }

  return (
    <Row>
      <Column gap="xs" fill>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="bold" selectable testID={testID}>
          {value}
        </Text>
      </Column>
      <IconButton icon={Copy} variant="raised" label={copyLabel} onPress={() => void copyValue()} />
    </Row>
  );
}
