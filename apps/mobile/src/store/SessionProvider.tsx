import { createContext, useCallback, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useRequiredContext } from '@/services/useRequiredContext';

import { openSessionStore, type SessionStore } from './sessionStore';
import { useAsyncResource } from './useAsyncResource';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const store = useAsyncResource(useCallback(() => openSessionStore(services), [services]));
  return store && <SessionContext value={store}>{children}</SessionContext>;
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}
