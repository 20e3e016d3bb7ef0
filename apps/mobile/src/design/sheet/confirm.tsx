import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Column } from '../Stack';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a sheet and resolves to false when the sheet is dismissed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires an OverlayProvider ancestor');
  }
  return confirm;
}

export function useConfirmRequest() {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(async options => {
    const isConfirmed = await new Promise<boolean>(resolve => setRequest({ ...options, resolve }));
    setRequest(null);
    return isConfirmed;
  }, []);
  return { request, confirm };
}

export function ConfirmSheet({ request }: { request: ConfirmRequest }) {
  const { t } = useTranslation('design');
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('cancel'),
    isDestructive,
    resolve,
  } = request;
  return (
    <Sheet isOpen title={title} message={message} onClose={() => resolve(false)}>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolve(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => resolve(false)} />
      </Column>
    </Sheet>
  );
}
