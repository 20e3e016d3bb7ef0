import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, MIN_TOUCH_SIZE, radius, Sheet, Text, Touchable, useTheme } from '@/design';
import { useTimeZone } from '@/format';
import type { AgendaEvent } from '../agenda';
import { MAX_COLUMN_COUNT, type Overflow } from '../dayLayout';
import { EventCard } from '../EventCard';
import { formatCompactTimeRange } from '../labels';
import { getMinuteOffset } from './metrics';

/** The "+N" block of a crowded period, which opens the list of that period's events. */
export function OverflowBlock({ overflow }: { overflow: Overflow<AgendaEvent> }) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const { startMinute, endMinute, hiddenCount, events } = overflow;
  const frame = {
    top: getMinuteOffset(startMinute),
    height: getMinuteOffset(endMinute - startMinute),
  };

  return (
    <>
      <Touchable
        aria-label={t('overflow.label', { count: hiddenCount })}
        onPress={() => setIsOpen(true)}
        style={[styles.block, frame]}
      >
        <View
          style={[
            styles.card,
            { backgroundColor: colors.surfaceRaised, borderColor: colors.borderStrong },
          ]}
        >
          <Text weight="bold" color="accent" maxFontSizeMultiplier={1.2}>
            {t('overflow.count', { count: hiddenCount })}
          </Text>
        </View>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('overflow.title', { count: events.length })}
      >
        <Column gap="xs">
          {events.map(event => (
            <EventCard
              key={event.id}
              event={event}
              timeText={formatCompactTimeRange(event, timeZone)}
              titleLineCount={2}
              detailLineCount={2}
              style={styles.event}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    right: 0,
    width: `${100 / MAX_COLUMN_COUNT}%`,
    paddingTop: 2,
    paddingHorizontal: 1,
  },
  card: { flex: 1, alignItems: 'center', paddingTop: 6, borderWidth: 1, borderRadius: radius.chip },
  event: { minHeight: MIN_TOUCH_SIZE },
});
