import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../sheet/confirm';

/**
 * Asks before the screen is removed while `isDirty` is true. Call the returned function after a
 * successful save, before navigating away, to leave without the prompt.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const { t } = useTranslation('design');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
