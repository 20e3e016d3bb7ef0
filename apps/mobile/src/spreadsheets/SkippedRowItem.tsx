import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, spacing, Text } from '@/design';
import { formatNumber } from '@/format';

interface SkippedRowItemProps {
  rowNumber: number;
  /** The cell at fault. */
  value: string;
  reason: string;
}

export function SkippedRowItem({ rowNumber, value, reason }: SkippedRowItemProps) {
  const { t } = useTranslation('contacts');
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Badge tone="warning" label={t('spreadsheet.row', { number: formatNumber(rowNumber) })} />
      <Column fill gap="none">
        <Text weight="bold" numberOfLines={1}>
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {reason}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
