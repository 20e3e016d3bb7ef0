import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Branch } from '@/api/generated';
import {
  Column,
  Icon,
  ListPanel,
  ListRow,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design';
import { summarizeHours } from './weeklyHours';

interface BranchSummaryProps {
  branch: Branch;
  onEdit: () => void;
  onEditHours: () => void;
}

export function BranchSummary({ branch, onEdit, onEditHours }: BranchSummaryProps) {
  const { t } = useTranslation('company');
  const lines = summarizeHours(branch.hours);
  const holidayLine = { days: t('hours.holidays'), times: t('hours.closed') };

  return (
    <ListPanel testID="branch-summary">
      <ListRow
        icon={MapPin}
        title={branch.name}
        subtitle={branch.address || t('branches.noAddress')}
        accessibilityLabel={t('branches.edit', { name: branch.name })}
        onPress={onEdit}
      />
      <Touchable
        accessibilityHint={t('hours.edit', { name: branch.name })}
        onPress={onEditHours}
        style={styles.hours}
      >
        <Column fill gap="xs">
          {lines.length === 0 ? (
            <Text color="warning">{t('hours.missing')}</Text>
          ) : (
            [...lines, ...(branch.closedOnHolidays ? [holidayLine] : [])].map(({ days, times }) => (
              <Row key={days} align="flex-start" justify="space-between" wrap>
                <Text variant="caption" color="textMuted">
                  {days}
                </Text>
                <Text variant="caption" weight="semiBold" align="right">
                  {times}
                </Text>
              </Row>
            ))
          )}
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  hours: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
