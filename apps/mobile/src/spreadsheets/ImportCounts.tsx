import { StyleSheet } from 'react-native';
import { Panel, Row, Text, type ColorName } from '@/design';
import { formatNumber } from '@/format';

interface ImportCountsProps {
  counts: readonly { label: string; count: number; color?: ColorName }[];
}

export function ImportCounts({ counts }: ImportCountsProps) {
  return (
    <Panel>
      {counts.map(({ label, count, color }) => (
        <Row key={label} accessible aria-label={`${label}: ${count}`} justify="space-between">
          <Text variant="message" style={styles.label}>
            {label}
          </Text>
          <Text variant="rowTitle" weight="bold" color={count > 0 ? color : 'textMuted'}>
            {formatNumber(count)}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
