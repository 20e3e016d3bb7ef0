import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { ConfirmContext, ConfirmSheet, useConfirmRequest } from './sheet/confirm';
import { SheetUnderlay } from './sheet/modality';
import { ToastProvider } from './Toast';

/** Hosts sheets, confirmations and toasts. Sheet content sees only the contexts above it. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const { request, confirm } = useConfirmRequest();
  return (
    <ToastProvider>
      <ConfirmContext value={confirm}>
        <BottomSheetModalProvider>
          <SheetUnderlay>
            {children}
            {request && <ConfirmSheet request={request} />}
          </SheetUnderlay>
        </BottomSheetModalProvider>
      </ConfirmContext>
    </ToastProvider>
  );
}
