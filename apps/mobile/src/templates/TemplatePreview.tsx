import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Template } from '@/api/generated';
import { Column, Divider, Icon, radius, Row, spacing, Text, useTheme } from '@/design';
import { TemplateText, type TemplateValues } from './TemplateText';

const HEADER_ICONS = { image: ImageIcon, video: Video, document: FileText };

interface TemplatePreviewProps {
  template: Pick<Template, 'body'> &
    Partial<Pick<Template, 'headerText' | 'headerMediaKind' | 'footer' | 'buttonLabels'>>;
  values?: TemplateValues;
}

/** The template as a chat bubble. */
export function TemplatePreview({ template, values }: TemplatePreviewProps) {
  const { t } = useTranslation('templates');
  const { colors } = useTheme();
  const { body, headerText, headerMediaKind, footer, buttonLabels = [] } = template;
  return (
    <Column gap="sm" style={[styles.bubble, { backgroundColor: colors.bubbleOutbound }]}>
      {headerMediaKind && (
        <Row justify="center" style={[styles.media, { backgroundColor: colors.background }]}>
          <Icon icon={HEADER_ICONS[headerMediaKind]} color="textMuted" />
          <Text color="textMuted">{t(`headers.${headerMediaKind}`)}</Text>
        </Row>
      )}
      {headerText ? (
        <Text variant="message" weight="bold">
          {headerText}
        </Text>
      ) : null}
      <TemplateText variant="message" body={body} values={values} />
      {footer ? (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      ) : null}
      {buttonLabels.map(label => (
        <Column key={label} gap="sm">
          <Divider />
          <Text weight="bold" color="accent" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.md, borderRadius: radius.bubble, borderBottomRightRadius: spacing.xs },
  media: { minHeight: 72, borderRadius: radius.chip },
});
