import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { StyleSheet } from 'react-native';
import { Column, IconTile, ProgressBar, spacing, Text } from '@/design';

interface ImportProgressProps {
  title: string;
  message: string;
  progress: number;
}

export function ImportProgress({ title, message, progress }: ImportProgressProps) {
  return (
    <Column fill justify="center" gap="lg" style={styles.container}>
      <Column align="center">
        <IconTile icon={FileSpreadsheet} size={64} />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
      </Column>
      <ProgressBar progress={progress} label={title} />
      <Text variant="message" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xxl },
});
