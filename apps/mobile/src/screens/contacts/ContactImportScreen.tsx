import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCodeMessage, getErrorMessage } from '@/api/errors';
import type { ContactImport } from '@/api/generated/types.gen';
import { ImportMappingStep } from '@/contacts/import/ImportMappingStep';
import { ImportProgress } from '@/contacts/import/ImportProgress';
import { ImportResult } from '@/contacts/import/ImportResult';
import { useContactImport, useLatestImport, useUploadContactFile } from '@/contacts/import/queries';
import { Button, EmptyState, PanelSkeleton, QueryView, Screen, StackHeader } from '@/design';
import { formatNumber } from '@/format';
import type { ScreenProps } from '@/navigation';

export function ContactImportScreen({ navigation }: ScreenProps<'ContactImport'>) {
  const { t } = useTranslation('contacts');
  const [importId, setImportId] = useState<string>();
  const { pickAndUpload, progress, error } = useUploadContactFile(setImportId);
  const query = useContactImport(importId);
  const latestImport = useLatestImport();
  const pickAction = {
    label: t('import.pick'),
    icon: FileUp,
    requiresNetwork: true,
    onPress: pickAndUpload,
  };

  function renderFailure(message: string) {
    return (
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('import.failed')}
        message={message}
        action={pickAction}
      />
    );
  }

  function renderStatus(contactImport: ContactImport) {
    const { status, errorCode, errorRowNumber, processedCount, rowCount } = contactImport;
    if (status === 'done') {
      return <ImportResult contactImport={contactImport} />;
    }
    if (status === 'failed') {
      const reason = getErrorCodeMessage(errorCode ?? 'unknown', 'contacts');
      return renderFailure(
        errorRowNumber ? t('import.failedAtRow', { number: errorRowNumber, reason }) : reason,
      );
    }
    if (status === 'importing') {
      const counts = { processed: formatNumber(processedCount), total: formatNumber(rowCount) };
      return (
        <ImportProgress
          title={t('import.importing')}
          message={t('import.importingMessage', counts)}
          progress={processedCount / rowCount}
        />
      );
    }
    return (
      <ImportProgress title={t('import.reading')} message={contactImport.fileName} progress={1} />
    );
  }

  function renderContent() {
    if (progress !== null) {
      return (
        <ImportProgress
          title={t('import.uploading')}
          message={t('import.uploadingMessage')}
          progress={progress}
        />
      );
    }
    if (error) {
      return renderFailure(getErrorMessage(error, 'contacts'));
    }
    if (importId) {
      return (
        <QueryView query={query} skeleton={<PanelSkeleton />}>
          {renderStatus}
        </QueryView>
      );
    }
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('import.introTitle')}
        message={t('import.introMessage')}
        action={pickAction}
        secondaryAction={
          latestImport && {
            label: t('import.showLatest'),
            onPress: () => setImportId(latestImport.id),
          }
        }
      />
    );
  }

  if (query.data?.status === 'ready' && progress === null && !error) {
    return (
      <ImportMappingStep key={importId} contactImport={query.data} onRestart={pickAndUpload} />
    );
  }
  const footer = query.data?.status === 'done' && (
    <Button
      label={t('import.showContacts')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Contacts' })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('list.import')} />} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
