import { useTranslation } from 'react-i18next';

import { useToast } from '@/design';
import { useNative } from '@/native';

/** Returns a function that opens a URL outside the app and reports a failure to the user. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('email');
  const { links } = useNative();
  const showToast = useToast();
  return url => {
    links.openUrl(url).catch(() => showToast({ message: t('thread.linkError'), tone: 'danger' }));
  };
}
