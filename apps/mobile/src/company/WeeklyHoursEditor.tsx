import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '@/api/generated';
import { ActionSheet, Button, Column, ListPanel, useToast } from '@/design';
import { capitalize } from '@/format';
import { DayHoursRow } from './DayHoursRow';
import {
  addLunchBreak,
  ALL_DAY,
  copyDayToWeek,
  findFirstOpenDay,
  formatWeekday,
  getDayIntervals,
  includesLunch,
  setDayIntervals,
  suggestIntervals,
  WEEKDAYS,
  type Interval,
  type Weekday,
} from './weeklyHours';

interface WeeklyHoursEditorProps {
  hours: OpeningHours[];
  onChange: (hours: OpeningHours[]) => void;
  /** The day that the server reported as overlapping. */
  overlappingWeekday?: number;
}

export function WeeklyHoursEditor({ hours, onChange, overlappingWeekday }: WeeklyHoursEditorProps) {
  const { t } = useTranslation('company');
  const showToast = useToast();
  const [menuWeekday, setMenuWeekday] = useState<Weekday>();
  const firstOpenDay = findFirstOpenDay(hours);

  function changeDay(weekday: Weekday, intervals: Interval[]) {
    onChange(setDayIntervals(hours, weekday, intervals));
  }

  function createCopyAction(weekday: Weekday) {
    return {
      icon: Copy,
      label: t('hours.copyToWeek', { day: formatWeekday(weekday) }),
      onPress() {
        onChange(copyDayToWeek(hours, weekday));
        showToast({ message: t('hours.copied'), onUndo: () => onChange(hours) });
      },
    };
  }

  function listDayActions(weekday: Weekday) {
    const intervals = getDayIntervals(hours, weekday);
    return [
      createCopyAction(weekday),
      intervals.some(includesLunch) && {
        icon: Utensils,
        label: t('hours.addLunchBreak'),
        onPress: () => changeDay(weekday, addLunchBreak(intervals)),
      },
      { icon: Clock, label: t('hours.allDay'), onPress: () => changeDay(weekday, [ALL_DAY]) },
    ];
  }

  return (
    <Column gap="xs">
      <ListPanel>
        {WEEKDAYS.map(weekday => (
          <DayHoursRow
            key={weekday}
            weekday={weekday}
            intervals={getDayIntervals(hours, weekday)}
            error={weekday === overlappingWeekday ? t('fieldErrors.hours_overlap') : undefined}
            onChange={intervals => changeDay(weekday, intervals)}
            onToggle={isOpen => changeDay(weekday, isOpen ? suggestIntervals(hours) : [])}
            onOpenMenu={() => setMenuWeekday(weekday)}
          />
        ))}
      </ListPanel>
      <Column gap="none" align="flex-start">
        {firstOpenDay !== undefined && (
          <Button variant="link" {...createCopyAction(firstOpenDay)} />
        )}
        {hours.some(includesLunch) && (
          <Button
            variant="link"
            icon={Utensils}
            label={t('hours.addLunchBreak')}
            onPress={() => onChange(addLunchBreak(hours))}
          />
        )}
      </Column>
      {menuWeekday !== undefined && (
        <ActionSheet
          isOpen
          title={capitalize(formatWeekday(menuWeekday))}
          actions={listDayActions(menuWeekday)}
          onClose={() => setMenuWeekday(undefined)}
        />
      )}
    </Column>
  );
}
