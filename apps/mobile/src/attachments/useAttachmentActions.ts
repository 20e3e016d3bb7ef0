import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { attachmentsApi } from '@/api/attachmentsApi';
import type { Attachment } from '@/api/generated';
import { useToast } from '@/design';
import { useNative, type LocalFile } from '@/native';
import { useAppNavigation } from '@/navigation';

import { useReportFileError } from './useReportFileError';

const useDownloadProgressStore = create<Record<string, number | undefined>>(() => ({}));

/** The downloaded fraction from 0 to 1, or undefined while the attachment is not downloading. */
export function useDownloadProgress(attachmentId: string): number | undefined {
  return useDownloadProgressStore(progress => progress[attachmentId]);
}

/** Each action downloads the file if needed and reports its own failure. */
export function useAttachmentActions() {
  const { t } = useTranslation('attachments');
  const { files, share } = useNative();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const reportError = useReportFileError();

  return useMemo(() => {
    function runWithFile(attachment: Attachment, action: (file: LocalFile) => Promise<void>): void {
      if (useDownloadProgressStore.getState()[attachment.id] !== undefined) {
        return;
      }
      const setProgress = (fraction: number | undefined) =>
        useDownloadProgressStore.setState({ [attachment.id]: fraction });
      setProgress(0);
      attachmentsApi
        .download(files, attachment, 'original', { onProgress: setProgress })
        .finally(() => setProgress(undefined))
        .then(action)
        .catch(reportError);
    }

    return {
      open: (attachment: Attachment): void => {
        if (attachment.kind === 'image' && attachment.hasPreview) {
          navigation.navigate('ImageViewer', { attachment });
        } else {
          runWithFile(attachment, file => files.open(file));
        }
      },
      download: (attachment: Attachment) =>
        runWithFile(attachment, async file => {
          await files.saveToDevice(file);
          showToast({ message: t('saved'), tone: 'success' });
        }),
      share: (attachment: Attachment) => runWithFile(attachment, file => share.shareFile(file)),
      forward: (attachment: Attachment) => navigation.navigate('ForwardAttachment', { attachment }),
    };
  }, [t, files, share, navigation, showToast, reportError]);
}
