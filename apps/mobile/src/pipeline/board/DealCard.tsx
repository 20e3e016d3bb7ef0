import Calendar from 'lucide-react-native/icons/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Deal } from '@/api/generated';
import { getContactName } from '@/contacts/labels';
import { Avatar, Badge, Column, Panel, Row, spacing, Text } from '@/design';
import { formatDate, formatPesos, useTimeZone } from '@/format';

interface DealCardProps {
  deal: Deal;
  isOverdue?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DealCard({ deal, isOverdue = false, style }: DealCardProps) {
  const timeZone = useTimeZone();
  const contactName = getContactName(deal.contact);
  return (
    <Panel style={[styles.card, style]}>
      <Column gap="none">
        <Text weight="bold" numberOfLines={2}>
          {deal.title}
        </Text>
        <Text variant="heading" numberOfLines={1} style={styles.amount}>
          {formatPesos(deal.amountCOP)}
        </Text>
      </Column>
      <Row>
        <Avatar name={contactName} size={24} />
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.contact}>
          {contactName}
        </Text>
        {deal.expectedClose && (
          <Badge
            icon={isOverdue ? TriangleAlert : Calendar}
            label={formatDate(deal.expectedClose, timeZone)}
            tone={isOverdue ? 'danger' : 'neutral'}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  amount: { fontSize: 18 },
  contact: { flex: 1 },
});
