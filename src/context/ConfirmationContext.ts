import { createRequiredContext } from './createRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Without it the dialog only informs, and has no Cancel button. */
  onConfirm?: () => void;
  onCancel?: () => void;
}

export const [ConfirmationContext, useRequestConfirmation] =
  createRequiredContext<(request: ConfirmationRequest) => void>('ConfirmationContext');
