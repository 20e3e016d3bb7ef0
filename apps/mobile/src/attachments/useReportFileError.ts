import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { useToast } from '@/design';
import { NativeError, useNative } from '@/native';

/** Returns a function that shows why a file operation failed. A cancellation shows nothing. */
export function useReportFileError(): (error: unknown) => void {
  const { t } = useTranslation('attachments');
  const { permissions } = useNative();
  const showToast = useToast();
  return useCallback(
    error => {
      const code =
        error instanceof NativeError || error instanceof ApiError ? error.code : 'unknown';
      if (code === 'cancelled') {
        return;
      }
      const openSettings = {
        label: t('openSettings'),
        onPress: () => void permissions.openSettings(),
      };
      showToast({
        message: t(`fileErrors.${code}`, { defaultValue: t('fileErrors.unknown') }),
        tone: 'danger',
        action: code === 'permission_denied' ? openSettings : undefined,
      });
    },
    [t, permissions, showToast],
  );
}
