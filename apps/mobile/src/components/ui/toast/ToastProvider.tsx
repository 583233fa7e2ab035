import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/services/useRequiredContext';

const SUCCESS_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 12_000;

export interface Toast {
  kind: 'success' | 'error';
  message: string;
  onRetry?: () => void;
}

type ToastStore = StoreApi<{ toast: Toast | null }>;

const ToastContext = createContext<ToastStore | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState((): ToastStore => createStore(() => ({ toast: null as Toast | null })));
  const { toast } = useStore(store);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const duration = toast.kind === 'error' ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), duration);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): ToastStore {
  return useRequiredContext(ToastContext, 'ToastContext');
}
