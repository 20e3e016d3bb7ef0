import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { ApiError, getErrorCodeMessage, getErrorMessage } from '@/api/errors';
import { ProductImportReportView, useImportProducts, usePreviewProductImport } from '@/assistant';
import { usePickFiles } from '@/attachments';
import {
  Button,
  EmptyState,
  InlineError,
  Screen,
  ScrollContent,
  StackHeader,
  useToast,
} from '@/design';
import { type LocalFile } from '@/native';
import type { ScreenProps } from '@/navigation';

/** The server reports an unreadable spreadsheet as the error of the `file` field. */
function getImportErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.fieldErrors.file : undefined;
  return code ? getErrorCodeMessage(code, 'assistant') : getErrorMessage(error, 'assistant');
}

export function ProductImportScreen({ navigation }: ScreenProps<'ProductImport'>) {
  const { t } = useTranslation('assistant');
  const pickFiles = usePickFiles();
  const showToast = useToast();
  const preview = usePreviewProductImport();
  const importProducts = useImportProducts();

  async function pickFile() {
    const [file] = await pickFiles({ kind: 'spreadsheet' });
    if (file) {
      importProducts.reset();
      preview.mutate(file);
    }
  }

  function confirmImport(file: LocalFile) {
    importProducts.mutate(file, {
      onSuccess: ({ createdCount, updatedCount }) => {
        const message = t('import.done', { count: createdCount + updatedCount });
        showToast({ message, tone: 'success' });
        navigation.goBack();
      },
    });
  }

  if (!preview.isSuccess) {
    return (
      <Screen header={<StackHeader title={t('import.title')} />}>
        <EmptyState
          icon={FileSpreadsheet}
          title={t(preview.error ? 'import.failedTitle' : 'import.emptyTitle')}
          message={preview.error ? getImportErrorMessage(preview.error) : t('import.emptyMessage')}
          action={{
            label: t('import.pick'),
            isBusy: preview.isPending,
            requiresNetwork: true,
            onPress: () => void pickFile(),
          }}
        />
      </Screen>
    );
  }

  const productCount = preview.data.createdCount + preview.data.updatedCount;
  return (
    <Screen
      header={<StackHeader title={t('import.title')} subtitle={preview.variables.name} />}
      footer={
        <>
          {importProducts.error && (
            <InlineError message={getImportErrorMessage(importProducts.error)} />
          )}
          <Button
            label={t('import.confirm', { count: productCount })}
            disabled={productCount === 0}
            isBusy={importProducts.isPending}
            requiresNetwork
            onPress={() => confirmImport(preview.variables)}
          />
          <Button variant="link" label={t('import.pickAnother')} onPress={pickFile} />
        </>
      }
    >
      <ScrollContent>
        <ProductImportReportView report={preview.data} />
      </ScrollContent>
    </Screen>
  );
}
