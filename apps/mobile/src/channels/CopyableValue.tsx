import Copy from 'lucide-react-native/icons/copy';

import { useCopyText } from '@/chat';
import { Column, IconButton, Row, Text } from '@/design';

interface CopyableValueProps {
  label: string;
  value: string;
  copyLabel: string;
  testID?: string;
}

export function CopyableValue({ label, value, copyLabel, testID }: CopyableValueProps) {
  const copyText = useCopyText();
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
      <IconButton icon={Copy} variant="raised" label={copyLabel} onPress={() => copyText(value)} />
    </Row>
  );
}
