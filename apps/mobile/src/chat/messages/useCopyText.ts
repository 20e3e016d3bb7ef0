import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/design';
import { useNative } from '@/native';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation('chat');
  const { clipboard } = useNative();
  const showToast = useToast();
  return text => {
    clipboard.copyText(text).then(
      () => showToast({ message: t('message.copied'), tone: 'success' }),
      error => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    );
  };
}
