import { useTranslation } from 'react-i18next';
import { Column, Panel, SectionLabel } from '@/design';
import { CopyableValue } from './CopyableValue';
import { useChannelSetup } from './queries';

/** The values that an owner enters in their own Meta app, if the server has them. */
export function WebhookPanel() {
  const { t } = useTranslation('channels');
  const { webhookUrl, verifyToken } = useChannelSetup().data ?? {};
  if (!webhookUrl || !verifyToken) {
    return null;
  }
  const rows = [
    { label: t('token.webhookUrl'), value: webhookUrl },
    { label: t('token.verifyToken'), value: verifyToken },
  ];
  return (
    <Column gap="sm">
      <SectionLabel>{t('token.webhook')}</SectionLabel>
      <Panel>
        <Column>
          {rows.map(row => (
            <CopyableValue
              key={row.label}
              {...row}
              copyLabel={t('token.copy', { name: row.label })}
            />
          ))}
        </Column>
      </Panel>
    </Column>
  );
}
