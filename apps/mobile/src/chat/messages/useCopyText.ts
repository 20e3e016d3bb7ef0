import { useTranslation } from 'react-i18next';

import { useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { useNative } from '@/native';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation('chat');
  const { clipboard } = useNative();
  const showToast = useToast();
  const showError = useErrorToast();
  return text => {
    clipboard
      .copyText(text)
      .then(() => showToast({ message: t('message.copied'), tone: 'success' }), showError);
  };
}
