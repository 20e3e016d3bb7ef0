import X from 'lucide-react-native/icons/x';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileCard, getFileInfo } from '@/attachments';
import { Banner, IconButton, InlineError, Panel, spacing } from '@/design';
import { formatFileSize } from '@/format';

import type { ComposeValues, ValidComposeValues } from './composeSchema';

/** Base64 turns 18 MB of files into the 25 MB at which most mail servers refuse an email. */
const USUAL_LIMIT_BYTES = 18 * 1024 * 1024;

interface ComposeFilesProps {
  control: Control<ComposeValues, unknown, ValidComposeValues>;
}

export function ComposeFiles({ control }: ComposeFilesProps) {
  const { t } = useTranslation('email');
  const { field: forwarded } = useController({ control, name: 'forwardedAttachments' });
  const { field: picked, fieldState } = useController({ control, name: 'files' });
  const rows = [
    ...forwarded.value.map(attachment => ({
      key: attachment.id,
      file: attachment,
      remove: () => forwarded.onChange(forwarded.value.filter(other => other !== attachment)),
    })),
    ...picked.value.map((file, index) => ({
      key: `${index}:${file.uri}`,
      file: getFileInfo(file),
      remove: () => picked.onChange(picked.value.filter(other => other !== file)),
    })),
  ];
  const totalBytes = rows.reduce((sum, { file }) => sum + file.sizeBytes, 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Panel style={styles.panel}>
      {fieldState.error && <InlineError message={fieldState.error.message} />}
      {totalBytes > USUAL_LIMIT_BYTES && (
        <Banner
          tone="warning"
          message={t('compose.largeFiles', { size: formatFileSize(totalBytes) })}
        />
      )}
      {rows.map(({ key, file, remove }) => (
        <FileCard
          key={key}
          file={file}
          trailing={
            <IconButton
              icon={X}
              color="textMuted"
              label={t('compose.removeFile', { name: file.fileName })}
              onPress={remove}
            />
          }
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm, gap: spacing.sm },
});
