import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attachment } from '@/api/generated';
import { AttachmentRow } from '@/attachments';
import { Column, radius, spacing, Text, useTheme } from '@/design';
import { useSession } from '@/state';
import { splitPlaceholders } from './placeholders';

interface MessagePreviewProps {
  text: string;
  /** Given only for an email. */
  subject?: string;
  attachment: Attachment | null;
}

/** The message as a sample contact would receive it. */
export function MessagePreview({ text, subject, attachment }: MessagePreviewProps) {
  const { t } = useTranslation('campaigns');
  const { colors } = useTheme();
  const business = useSession().workspace.name;
  const values = { name: t('editor.sampleName'), business };

  function renderText(template: string) {
    return splitPlaceholders(template).map((part, index) =>
      part.placeholder ? (
        <Text key={index} variant="message" weight="semiBold" color="accent">
          {values[part.placeholder]}
        </Text>
      ) : (
        part.text
      ),
    );
  }

  return (
    <Column
      gap="sm"
      testID="campaign-preview"
      style={[styles.bubble, { backgroundColor: colors.bubbleOutbound }]}
    >
      {subject ? (
        <Text variant="message" weight="bold">
          {renderText(subject)}
        </Text>
      ) : null}
      {attachment && <AttachmentRow attachment={attachment} />}
      <Text variant="message" color={text ? 'text' : 'textMuted'}>
        {text ? renderText(text) : t('editor.emptyPreview')}
      </Text>
      {subject !== undefined && (
        <Text variant="caption" color="textMuted">
          {t('editor.emailFooter', { business })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.md, borderRadius: radius.bubble, borderBottomRightRadius: spacing.xs },
});
