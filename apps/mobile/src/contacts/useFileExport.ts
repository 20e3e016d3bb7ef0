import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';
import { downloadFile } from '@/api/transfers';
import { useReportFileError } from '@/attachments';
import { useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useNative } from '@/native';

interface FileExport {
  path: string;
  name: string;
  mimeType: string;
}

/** Downloads an API path, saves it to the device and offers to share it. */
export function useFileExport() {
  const { t } = useTranslation('contacts');
  const { files, share } = useNative();
  const showToast = useToast();
  const showError = useErrorToast('contacts');
  const reportFileError = useReportFileError();
  return useMutation({
    mutationFn: async ({ path, ...options }: FileExport) => {
      const file = await downloadFile(files, path, options);
      await files.saveToDevice(file);
      return file;
    },
    onSuccess: file =>
      showToast({
        message: t('export.saved'),
        action: {
          label: t('export.share'),
          onPress: () => void share.shareFile(file).catch(reportFileError),
        },
      }),
    onError: error => (error instanceof ApiError ? showError(error) : reportFileError(error)),
  });
}
