import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileCard, getFileInfo } from '@/attachments';
import {
  Button,
  Column,
  InlineError,
  Panel,
  ProgressBar,
  Row,
  spacing,
  Text,
  useConfirm,
} from '@/design';
import { getRefusalText, useOutbox, useUploadProgress, type OutboxItem } from '@/outbox';

import { SendStatus } from './thread/SendStatus';

interface UnsentEmailProps {
  item: OutboxItem;
}

/** An email in the offline queue, waiting or refused. */
export function UnsentEmail({ item }: UnsentEmailProps) {
  const { t } = useTranslation('email');
  const outbox = useOutbox();
  const confirm = useConfirm();
  const uploadProgress = useUploadProgress(item.clientId);

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirmLabel: t('thread.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      outbox.discard(item);
    }
  }

  return (
    <Panel testID="unsent-email" tone={item.errorCode ? 'danger' : undefined} style={styles.panel}>
      {item.email && (
        <Column gap="none">
          <Text weight="bold" numberOfLines={1}>
            {item.email.subject || t('noSubject')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('thread.to', { names: [...item.email.to, ...item.email.cc].join(', ') })}
          </Text>
        </Column>
      )}
      {item.body !== '' && (
        <Text variant="message" selectable>
          {item.body}
        </Text>
      )}
      {item.files.map(({ file }) => (
        <FileCard key={file.uri} file={getFileInfo(file)} />
      ))}
      {uploadProgress !== undefined && (
        <ProgressBar progress={uploadProgress} label={t('compose.sending')} height={4} />
      )}
      {item.errorCode && (
        <InlineError message={getRefusalText(item.errorCode)} onRetry={() => outbox.retry(item)} />
      )}
      <Row justify="space-between">
        <Button variant="muted" label={t('thread.discard')} onPress={() => void confirmDiscard()} />
        {!item.errorCode && <SendStatus state="queued" />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, paddingBottom: spacing.xs },
});
