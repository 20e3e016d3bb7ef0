import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, SCREEN_MARGIN, spacing, Text } from '@/design';
import { capitalize, useTimeZone } from '@/format';
import type { Day } from '../days';
import { formatWeekRange } from '../labels';

interface WeekHeaderProps {
  day: Day;
  /** Undefined until the week has loaded. */
  appointmentCount: number | undefined;
  onShiftWeek: (direction: number) => void;
}

export function WeekHeader({ day, appointmentCount, onShiftWeek }: WeekHeaderProps) {
  const { t } = useTranslation('calendar');
  const timeZone = useTimeZone();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('previousWeek')} onPress={() => onShiftWeek(-1)} />
      <Column fill gap="none" align="center" aria-live="polite">
        <Text variant="rowTitle" weight="bold" role="heading">
          {formatWeekRange(day, timeZone)}
        </Text>
        {appointmentCount !== undefined && (
          <Text variant="caption" color="textMuted">
            {capitalize(t('appointmentCount', { count: appointmentCount }))}
          </Text>
        )}
      </Column>
      <IconButton icon={ChevronRight} label={t('nextWeek')} onPress={() => onShiftWeek(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
