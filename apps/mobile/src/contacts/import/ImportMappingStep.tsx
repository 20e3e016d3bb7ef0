import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errors';
import type { ContactImport } from '@/api/generated/types.gen';
import { zContactImportStart } from '@/api/generated/zod.gen';
import {
  Button,
  FormScreen,
  InlineError,
  ListPanel,
  ListRow,
  SectionLabel,
  SelectField,
  StackHeader,
  TagsField,
  Text,
} from '@/design';
import { ColumnMappingList } from '@/spreadsheets';
import { useContactTags } from '../queries';
import { useSelectSheet, useStartImport } from './queries';

const FIELDS = zContactImportStart.shape.mapping.element.unwrap().options;

interface ImportMappingStepProps {
  contactImport: ContactImport;
  onRestart: () => void;
}

export function ImportMappingStep({ contactImport, onRestart }: ImportMappingStepProps) {
  const { t } = useTranslation('contacts');
  const { id, columns, rowCount, sheetNames } = contactImport;
  const [mapping, setMapping] = useState(() => columns.map(column => column.field));
  const [tags, setTags] = useState<string[]>([]);
  const tagNames = useContactTags().data?.items.map(tag => tag.name);
  const selectSheet = useSelectSheet(id);
  const startImport = useStartImport(id);
  const hasAddress = mapping.includes('phone') || mapping.includes('email');
  const error = startImport.error ?? selectSheet.error;
  const rowsText = t('import.rowCount', { count: rowCount });

  const footer = (
    <>
      {!hasAddress && <InlineError message={t('errors.mapping_needs_address')} />}
      {error && <InlineError message={getErrorMessage(error, 'contacts')} />}
      <Button
        requiresNetwork
        label={t('import.start', { rows: rowsText })}
        disabled={!hasAddress || rowCount === 0}
        isBusy={startImport.isPending}
        onPress={() => startImport.mutate({ mapping, tags })}
      />
    </>
  );
  return (
    <FormScreen header={<StackHeader title={t('list.import')} />} footer={footer}>
      <ListPanel>
        <ListRow
          icon={FileSpreadsheet}
          title={contactImport.fileName}
          subtitle={rowsText}
          trailing={<Button variant="link" label={t('import.changeFile')} onPress={onRestart} />}
        />
      </ListPanel>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('import.sheet')}
          hint={t('import.sheetHint')}
          options={sheetNames.map(name => ({ value: name, label: name }))}
          value={contactImport.sheetName ?? undefined}
          onChange={sheetName => selectSheet.mutate(sheetName)}
        />
      )}
      <SectionLabel>{t('import.columns')}</SectionLabel>
      <ColumnMappingList
        columns={columns}
        mapping={mapping}
        fields={FIELDS.map(value => ({ value, label: t(`import.fields.${value}`) }))}
        onChange={setMapping}
      />
      <TagsField
        includesDraft
        label={t('import.tags')}
        placeholder={t('import.tagsPlaceholder')}
        value={tags}
        suggestions={tagNames}
        onChange={setTags}
      />
      <Text variant="caption" color="textMuted">
        {t('import.consent')}
      </Text>
    </FormScreen>
  );
}
