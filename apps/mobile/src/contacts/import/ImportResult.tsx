import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ContactImport } from '@/api/generated/types.gen';
import {
  Column,
  Divider,
  IconTile,
  ListSkeleton,
  QueryPlaceholder,
  SCREEN_MARGIN,
  SectionLabel,
  spacing,
  Text,
} from '@/design';
import { ImportCounts, SkippedRowItem } from '@/spreadsheets';
import { useSkippedRows } from './queries';

export function ImportResult({ contactImport }: { contactImport: ContactImport }) {
  const { t } = useTranslation('contacts');
  const { createdCount, updatedCount, unchangedCount, skippedCount } = contactImport;
  const { query, items, loadMore } = useSkippedRows(contactImport.id);
  const isAllSkipped = skippedCount === contactImport.rowCount;

  const header = (
    <Column gap="lg">
      <Column align="center" gap="sm">
        <IconTile
          icon={isAllSkipped ? TriangleAlert : CircleCheck}
          tone={isAllSkipped ? 'warning' : 'success'}
          size={64}
        />
        <Text variant="heading" role="heading" align="center">
          {t(isAllSkipped ? 'import.nothingImported' : 'import.done')}
        </Text>
        <Text color="textMuted" align="center">
          {contactImport.fileName}
        </Text>
      </Column>
      <ImportCounts
        counts={[
          { label: t('import.created'), count: createdCount, color: 'success' },
          { label: t('import.updated'), count: updatedCount },
          { label: t('import.unchanged'), count: unchangedCount },
          { label: t('import.skipped'), count: skippedCount, color: 'warning' },
        ]}
      />
      {skippedCount > 0 && (
        <Column gap="xs">
          <SectionLabel>{t('import.skipped')}</SectionLabel>
          <Text color="textMuted">{t('import.skippedHint')}</Text>
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={3} hasAvatar={false} />}
          />
        </Column>
      )}
    </Column>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={row => row.id}
      renderItem={({ item }) => (
        <SkippedRowItem
          rowNumber={item.rowNumber}
          value={item.value}
          reason={t(`import.skipReasons.${item.reason}`)}
        />
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
});
