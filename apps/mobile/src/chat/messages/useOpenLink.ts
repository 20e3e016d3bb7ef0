import { useTranslation } from 'react-i18next';

import { useToast } from '@/design';
import { useNative } from '@/native';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('chat');
  const { links } = useNative();
  const showToast = useToast();
  return url => {
    links.openUrl(url).catch(() => showToast({ message: t('linkFailed'), tone: 'danger' }));
  };
}
