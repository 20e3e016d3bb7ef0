import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, Column, Panel, Row, Text, useTheme } from '@/design';
import type { Authorization } from './useAuthorization';

interface WaitingPanelProps {
  channelName: string;
  authorization: Authorization;
  /** Starts another attempt, since the page of one from before a restart is not known. */
  onRestart: () => void;
}

/** Shown while the authorisation continues in the system browser. */
export function WaitingPanel({ channelName, authorization, onRestart }: WaitingPanelProps) {
  const { t } = useTranslation(['channels', 'common']);
  const { colors } = useTheme();
  const { url } = authorization;
  return (
    <Panel tone="accent">
      <Column>
        <Row gap="md">
          <ActivityIndicator color={colors.accent} />
          <Column fill gap="xs">
            <Text weight="bold">{t('authorization.waitingTitle', { channel: channelName })}</Text>
            <Text color="textMuted">{t('authorization.waitingMessage')}</Text>
          </Column>
        </Row>
        <Button
          variant="secondary"
          label={t('authorization.openAgain')}
          isBusy={authorization.isStarting}
          requiresNetwork
          onPress={() => (url ? authorization.openInBrowser(url) : onRestart())}
        />
        <Button
          variant="muted"
          label={t('common:cancel')}
          isBusy={authorization.isCancelling}
          requiresNetwork
          onPress={authorization.cancel}
        />
      </Column>
    </Panel>
  );
}
