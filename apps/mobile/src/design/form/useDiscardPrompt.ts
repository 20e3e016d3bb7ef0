import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../sheet/confirm';

/** Returns a function that resolves to whether the user agrees to lose their unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('design');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `isDirty` is true. Call the returned function after a
 * successful save, before navigating away, to leave without the prompt.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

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
