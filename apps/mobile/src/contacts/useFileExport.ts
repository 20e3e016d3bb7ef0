import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errors';
import { downloadFile } from '@/api/transfers';
import { useToast } from '@/design';
import { isNativeError, useNative } from '@/native';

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
  return useMutation({
    mutationFn: async ({ path, ...options }: FileExport) => {
      const file = await downloadFile(files, path, options);
      await files.saveToDevice(file);
      return file;
    },
    onSuccess: file =>
      showToast({
        message: t('export.saved'),
        action: { label: t('export.share'), onPress: () => void share.shareFile(file) },
      }),
    onError: error => {
      if (isNativeError(error, 'permission_denied')) {
        showToast({ message: t('export.permissionDenied'), tone: 'danger' });
      } else if (!isNativeError(error, 'cancelled')) {
        showToast({ message: getErrorMessage(error, 'contacts'), tone: 'danger' });
      }
    },
  });
}
