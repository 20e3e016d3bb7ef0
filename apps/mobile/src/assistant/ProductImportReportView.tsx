import { useTranslation } from 'react-i18next';
import type { ProductImportReport } from '@/api/generated';
import { Banner, ListPanel, ListRow, SectionLabel, Text } from '@/design';
import { formatPesos } from '@/format';
import { ImportCounts } from '@/spreadsheets';

/** What an import would do: its counts, its first rows and the rows that it skips. */
export function ProductImportReportView({ report }: { report: ProductImportReport }) {
  const { t } = useTranslation('assistant');
  const { createdCount, updatedCount, errorCount, errors, preview, priceColumn } = report;
  return (
    <>
      <ImportCounts
        counts={[
          { label: t('import.created'), count: createdCount, color: 'success' },
          { label: t('import.updated'), count: updatedCount },
          { label: t('import.skipped'), count: errorCount, color: 'warning' },
        ]}
      />
      {preview.length > 0 && (
        <>
          <SectionLabel>{t('import.preview')}</SectionLabel>
          <Banner message={t('import.priceColumn', { column: priceColumn })} />
          <ListPanel>
            {preview.map(({ rowNumber, name, priceCOP, inStock }) => (
              <ListRow
                key={rowNumber}
                title={name}
                subtitle={inStock === false ? t('products.soldOut') : null}
                value={formatPesos(priceCOP)}
              />
            ))}
          </ListPanel>
        </>
      )}
      {errors.length > 0 && (
        <>
          <SectionLabel>{t('import.skipped')}</SectionLabel>
          <ListPanel>
            {errors.map(({ rowNumber, name, code }) => (
              <ListRow
                key={rowNumber}
                title={[t('import.row', { rowNumber }), name].filter(Boolean).join(' · ')}
                subtitle={t(`import.rowErrors.${code}`)}
              />
            ))}
          </ListPanel>
          {errorCount > errors.length && (
            <Text variant="caption" color="textMuted">
              {t('import.firstErrors', { shown: errors.length })}
            </Text>
          )}
        </>
      )}
    </>
  );
}
