import { createRequiredContext } from './createRequiredContext';

export interface ToastMessage {
  text: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const [ToastContext, useShowToast] = createRequiredContext<(message: ToastMessage) => void>('ToastContext');
