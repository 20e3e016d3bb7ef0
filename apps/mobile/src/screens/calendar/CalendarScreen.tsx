import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMPTY_AGENDA, filterAgenda, findHoliday, listEvents } from '@/calendar/agenda';
import { getEventsOfDay } from '@/calendar/dayLayout';
import { getInstant, getWeekDays, shiftDay, type Day } from '@/calendar/days';
import { GridStatus } from '@/calendar/grid/GridStatus';
import { TimeGrid } from '@/calendar/grid/TimeGrid';
import { WeekStrip } from '@/calendar/grid/WeekStrip';
import { formatMonth } from '@/calendar/labels';
import { MemberFilterButton } from '@/calendar/MemberFilterButton';
import { useGoogleCalendar, useWeekAgenda } from '@/calendar/queries';
import { WeekHeader } from '@/calendar/week/WeekHeader';
import { WeekList } from '@/calendar/week/WeekList';
import {
  Banner,
  Button,
  Column,
  DatePicker,
  Divider,
  IconButton,
  LargeHeader,
  PanelSkeleton,
  QueryView,
  radius,
  Row,
  Screen,
  SCREEN_MARGIN,
  SegmentedControl,
  spacing,
} from '@/design';
import { formatIsoDate, useNow, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';

const VIEWS = ['day', 'week'] as const;
/** Where a new appointment starts on a day other than today. */
const DEFAULT_START_MINUTE = 9 * 60;

export function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const today = formatIsoDate(useNow(), timeZone);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [memberId, setMemberId] = useState<string | null>(null);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const isGoogleRevoked = useGoogleCalendar().data?.status === 'revoked';

  const day = chosenDay ?? today;
  const days = view === 'day' ? [day] : getWeekDays(day);
  const query = useWeekAgenda(day);
  const agenda = useMemo(
    () => filterAgenda(query.data ?? EMPTY_AGENDA, memberId),
    [memberId, query.data],
  );
  const events = useMemo(() => listEvents(agenda), [agenda]);
  const holiday = view === 'day' ? findHoliday(agenda, day) : undefined;

  function shiftPage(direction: number) {
    setChosenDay(shiftDay(day, direction * days.length));
  }

  function openAppointmentForm(startDay: Day) {
    const start =
      startDay === today ? undefined : getInstant(startDay, DEFAULT_START_MINUTE, timeZone);
    navigation.navigate('AppointmentForm', {
      start: start?.toISOString(),
      memberId: memberId ?? undefined,
    });
  }

  function showDay(selectedDay: Day) {
    setChosenDay(selectedDay);
    setView('day');
  }

  const actions = (
    <>
      <IconButton
        variant="raised"
        icon={CalendarSearch}
        label={t('goToDate')}
        onPress={() => setIsDatePickerOpen(true)}
      />
      <IconButton
        variant="raised"
        icon={Plus}
        label={t('newAppointment')}
        onPress={() => openAppointmentForm(day)}
      />
    </>
  );

  return (
    <Screen header={<LargeHeader title={formatMonth(day, today, timeZone)} actions={actions} />}>
      {isGoogleRevoked && (
        <Banner
          tone="warning"
          message={t('google.revoked')}
          action={{
            label: t('google.review'),
            onPress: () => navigation.navigate('GoogleCalendar'),
          }}
          style={styles.banner}
        />
      )}
      <Row style={styles.controls}>
        <Column fill>
          <SegmentedControl
            options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Column>
        <MemberFilterButton memberId={memberId} onChange={setMemberId} />
      </Row>
      {view === 'day' ? (
        <WeekStrip day={day} today={today} agenda={agenda} onSelectDay={setChosenDay} />
      ) : (
        <WeekHeader
          day={day}
          appointmentCount={query.data && agenda.appointments.length}
          onShiftWeek={shiftPage}
        />
      )}
      {holiday && (
        <Banner
          tone="neutral"
          icon={PartyPopper}
          message={t('holiday', { name: holiday.name })}
          style={styles.banner}
        />
      )}
      <Divider />
      <View style={styles.content}>
        {view === 'day' ? (
          <>
            <TimeGrid
              day={day}
              events={events}
              isLoaded={query.data !== undefined}
              memberId={memberId}
              onSwipe={shiftPage}
              onRefresh={query.refetch}
            />
            <GridStatus
              query={query}
              isEmpty={getEventsOfDay(events, day, timeZone).length === 0}
            />
          </>
        ) : (
          <QueryView query={query} skeleton={<PanelSkeleton heights={[48, 100, 48, 48, 100]} />}>
            {() => (
              <WeekList
                day={day}
                today={today}
                agenda={agenda}
                onSelectDay={showDay}
                onBook={openAppointmentForm}
                onSwipe={shiftPage}
                onRefresh={query.refetch}
              />
            )}
          </QueryView>
        )}
        {!days.includes(today) && (
          <Button
            size="small"
            label={t('today')}
            accessibilityLabel={t('goToToday')}
            onPress={() => setChosenDay(null)}
            style={styles.todayButton}
          />
        )}
      </View>
      <DatePicker
        isOpen={isDatePickerOpen}
        mode="date"
        value={day}
        onChange={setChosenDay}
        onClose={() => setIsDatePickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
  content: { flex: 1 },
  todayButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
