import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationContext, type ConfirmationRequest } from '../../context/ConfirmationContext';
import { AppText, Button } from '../atoms';
import { Sheet } from '../molecules';

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  function closeSheet(callback: (() => void) | undefined): void {
    setRequest(null);
    callback?.();
  }

  return (
    <ConfirmationContext value={setRequest}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => closeSheet(request.onCancel)}>
          <AppText color="neutral">{request.message}</AppText>
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => closeSheet(request.onConfirm)}
          />
          {request.onConfirm && (
            <Button variant="muted" label={t('common.cancel')} onPress={() => closeSheet(request.onCancel)} />
          )}
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
