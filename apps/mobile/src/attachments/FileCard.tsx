import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  IconTile,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
  type IconComponent,
} from '@/design';
import { formatFileSize } from '@/format';
import type { LocalFile } from '@/native';

const ICONS_BY_MIME_TYPE: [RegExp, IconComponent][] = [
  [/^image\//, ImageIcon],
  [/^video\//, Video],
  [/^audio\//, Music],
  [/sheet|excel|csv/, FileSpreadsheet],
  [/zip|compressed|rar/, FileArchive],
];

export interface FileInfo {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export function getFileInfo({ name, mimeType, sizeBytes }: LocalFile): FileInfo {
  return { fileName: name, mimeType, sizeBytes };
}

/** `PDF · 1,2 MB` */
function describeFile({ fileName, sizeBytes }: FileInfo): string {
  const extension = /\.([a-z\d]{1,5})$/i.exec(fileName)?.[1]?.toUpperCase();
  return [extension, formatFileSize(sizeBytes)].filter(Boolean).join(' · ');
}

interface FileSummaryProps {
  file: FileInfo;
  /** Replaces the type and size. */
  status?: string;
}

export function FileSummary({ file, status }: FileSummaryProps) {
  const icon = ICONS_BY_MIME_TYPE.find(([pattern]) => pattern.test(file.mimeType))?.[1] ?? FileText;
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column fill gap="none">
        <Text weight="bold" numberOfLines={2}>
          {file.fileName}
        </Text>
        <Text variant="caption" color="textMuted">
          {status ?? describeFile(file)}
        </Text>
      </Column>
    </Row>
  );
}

interface FileCardProps extends FileSummaryProps {
  /** An icon button, such as download or remove. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function FileCard({ trailing, onPress, onLongPress, ...summaryProps }: FileCardProps) {
  const { colors } = useTheme();
  const summary = <FileSummary {...summaryProps} />;
  return (
    <Row gap="none" style={[styles.card, { backgroundColor: colors.background }]}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control },
  summary: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
});
