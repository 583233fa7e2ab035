import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { UserResponse } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { useRequiredContext } from '@/services/useRequiredContext';

import type { Preferences } from './preferences';
import { useSessionStore } from './SessionProvider';
import { useAsyncResource } from './useAsyncResource';
import { openUserStores, type UserStores } from './userStores';

const UserContext = createContext<UserResponse | null>(null);
const UserStoresContext = createContext<UserStores | null>(null);

/** Renders `children` once the stores of `user` are loaded. Give it the user's id as its key. */
export function UserProvider({
  user,
  children,
}: PropsWithChildren<{ user: UserResponse }>): ReactNode {
  const services = useServices();
  const sessionStore = useSessionStore();
  const openStores = useCallback(
    () => openUserStores(services, sessionStore, user.id),
    [services, sessionStore, user.id]
  );
  const stores = useAsyncResource(openStores, closeStores);

  return (
    stores && (
      <UserContext value={user}>
        <UserStoresContext value={stores}>
          <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
        </UserStoresContext>
      </UserContext>
    )
  );
}

function closeStores(stores: UserStores): void {
  stores.close();
}

export function useCurrentUser(): UserResponse {
  return useRequiredContext(UserContext, 'UserContext');
}

export function useUserStores(): UserStores {
  return useRequiredContext(UserStoresContext, 'UserStoresContext');
}

export function usePreference<Name extends keyof Preferences>(
  name: Name
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useUserStores();
  const value = useStore(preferences, (state) => state[name]);
  return [value, (newValue) => preferences.setState({ [name]: newValue })];
}
