import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorCode } from '@/services/api/errors';
import { useServices } from '@/services/ServicesContext';

import { useErrorMessage } from '../useErrorMessage';
import { useToastStore, type Toast } from './ToastProvider';

interface ToastActions {
  showSuccess: (message: string) => void;
  /** Shows the user's wording of an error that a request or a service threw. */
  showError: (error: Error) => void;
  showErrorMessage: (message: string, onRetry?: () => void) => void;
  dismissError: () => void;
}

export function useToast(): ToastActions {
  const store = useToastStore();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    function showToast(toast: Toast): void {
      haptics.triggerFeedback(toast.kind);
      AccessibilityInfo.announceForAccessibility(toast.message);
      store.setState({ toast });
    }
    return {
      showSuccess: (message) => showToast({ kind: 'success', message }),
      showError: (error) =>
        showToast({ kind: 'error', message: getErrorMessage(getErrorCode(error)) }),
      showErrorMessage: (message, onRetry) => showToast({ kind: 'error', message, onRetry }),
      dismissError: () =>
        store.setState(({ toast }) => ({ toast: toast?.kind === 'error' ? null : toast })),
    };
  }, [store, haptics, getErrorMessage]);
}
