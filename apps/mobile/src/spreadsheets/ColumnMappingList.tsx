import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListPanel, ListRow, OptionSheet } from '@/design';

export interface MappedColumn {
  header: string;
  samples: readonly string[];
}

interface ColumnMappingListProps<Field extends string> {
  columns: readonly MappedColumn[];
  /** One item per column; null ignores the column. */
  mapping: readonly (Field | null)[];
  fields: readonly { value: Field; label: string }[];
  onChange: (mapping: (Field | null)[]) => void;
}

/** Shows each column that has values, with the field that it is imported into. */
export function ColumnMappingList<Field extends string>({
  columns,
  mapping,
  fields,
  onChange,
}: ColumnMappingListProps<Field>) {
  const { t } = useTranslation('contacts');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const options = [...fields, { value: null, label: t('spreadsheet.ignore') }];
  const getTitle = (index: number) =>
    columns[index]?.header || t('spreadsheet.column', { number: index + 1 });

  return (
    <>
      <ListPanel>
        {columns.map(({ samples }, index) => {
          const field = fields.find(({ value }) => value === mapping[index]);
          const fieldLabel = field?.label ?? t('spreadsheet.ignore');
          return (
            samples.length > 0 && (
              <ListRow
                key={index}
                title={getTitle(index)}
                subtitle={samples.join(' · ')}
                accessibilityLabel={`${getTitle(index)}: ${fieldLabel}`}
                trailing={<Badge label={fieldLabel} tone={field ? 'accent' : 'neutral'} />}
                onPress={() => setOpenIndex(index)}
              />
            )
          );
        })}
      </ListPanel>
      {openIndex !== null && (
        <OptionSheet<Field | null>
          isOpen
          title={t('spreadsheet.chooseField', { column: getTitle(openIndex) })}
          options={options}
          value={mapping[openIndex]}
          onClose={() => setOpenIndex(null)}
          onSelect={value =>
            onChange(mapping.map((field, index) => (index === openIndex ? value : field)))
          }
        />
      )}
    </>
  );
}
