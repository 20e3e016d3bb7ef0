import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { GoogleCalendar } from '@/api/generated';
import { useConnectGoogle, useDisconnectGoogle, useSynchronizeGoogle } from '@/calendar/mutations';
import { useGoogleCalendar } from '@/calendar/queries';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  ListPanel,
  ListRow,
  PanelSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
  Text,
  useConfirm,
} from '@/design';
import { formatDateTime, useTimeZone } from '@/format';

const STATUS_TONES = { connected: 'success', failing: 'warning', revoked: 'danger' } as const;
const BENEFITS = [
  { name: 'outbound', icon: CalendarCheck },
  { name: 'inbound', icon: ArrowLeftRight },
  { name: 'busy', icon: Lock },
] as const;

export function GoogleCalendarScreen() {
  const { t } = useTranslation('calendar');
  const query = useGoogleCalendar();
  return (
    <Screen
      header={<StackHeader title={t('google.title')} />}
      footer={query.data?.isAvailable && <MainAction status={query.data.status} />}
    >
      <QueryView
        query={query}
        skeleton={<PanelSkeleton heights={[72, 180]} />}
        isEmpty={calendar => !calendar.isAvailable}
        empty={
          <EmptyState
            icon={CalendarSync}
            tone="neutral"
            title={t('google.unavailableTitle')}
            message={t('google.unavailableMessage')}
          />
        }
      >
        {calendar => (
          <ScrollContent onRefresh={query.refetch}>
            <ConnectionStatus calendar={calendar} />
            <ListPanel>
              {BENEFITS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`google.benefits.${name}.title`)}
                  subtitle={t(`google.benefits.${name}.subtitle`)}
                />
              ))}
            </ListPanel>
            {calendar.status !== 'disconnected' && <DisconnectButton />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ConnectionStatus({ calendar }: { calendar: GoogleCalendar }) {
  const { t } = useTranslation('calendar');
  const timeZone = useTimeZone();
  const { status, accountEmail, lastSyncedAt } = calendar;
  if (status === 'disconnected') {
    return (
      <EmptyState
        icon={CalendarSync}
        title={t('google.introTitle')}
        message={t('google.introMessage')}
      />
    );
  }
  return (
    <>
      <Row justify="space-between">
        <SectionLabel>{t('google.account')}</SectionLabel>
        <Badge label={t(`google.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <ListPanel>
        <ListRow
          icon={CalendarSync}
          title={accountEmail ?? t('google.title')}
          subtitle={
            lastSyncedAt
              ? t('google.lastSync', { time: formatDateTime(lastSyncedAt, timeZone) })
              : t(status === 'connected' ? 'google.firstSync' : 'google.neverSynced')
          }
        />
      </ListPanel>
      {status !== 'connected' && (
        <Banner tone={STATUS_TONES[status]} message={t(`google.${status}`)} />
      )}
    </>
  );
}

function MainAction({ status }: { status: GoogleCalendar['status'] }) {
  const { t } = useTranslation('calendar');
  const connection = useConnectGoogle();
  const synchronization = useSynchronizeGoogle();
  if (status === 'connected' || status === 'failing') {
    return (
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('google.synchronize')}
        isBusy={synchronization.isPending}
        requiresNetwork
        onPress={() => synchronization.mutate()}
      />
    );
  }
  return (
    <>
      <Button
        label={t(status === 'revoked' ? 'google.reconnect' : 'google.connect')}
        isBusy={connection.isPending}
        requiresNetwork
        onPress={() => connection.mutate()}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('google.browserHint')}
      </Text>
    </>
  );
}

function DisconnectButton() {
  const { t } = useTranslation('calendar');
  const confirm = useConfirm();
  const disconnection = useDisconnectGoogle();

  async function disconnectGoogle() {
    const isConfirmed = await confirm({
      title: t('google.disconnectTitle'),
      message: t('google.disconnectMessage'),
      confirmLabel: t('google.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      disconnection.mutate();
    }
  }

  return (
    <Button
      variant="dangerLink"
      label={t('google.disconnect')}
      isBusy={disconnection.isPending}
      requiresNetwork
      onPress={() => void disconnectGoogle()}
    />
  );
}
