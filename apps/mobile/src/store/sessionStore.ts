import { createStore, type StoreApi } from 'zustand';

import type { SessionResponse, UserResponse } from '@/services/api/types';
import { parseStoredJson } from '@/services/storage/parseStoredJson';
import type { AppServices } from '@/services/types';

// The iOS keychain outlasts an uninstall, and storage does not.
const HAS_SESSION_KEY = 'v1:hasSession';

interface SessionState {
  session: SessionResponse | null;
  saveSession: (session: SessionResponse) => Promise<void>;
  saveUser: (user: UserResponse) => Promise<void>;
  clearSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export async function openSessionStore({ keychain, storage }: AppServices): Promise<SessionStore> {
  if (!(await storage.getItem(HAS_SESSION_KEY))) {
    await keychain.deleteSecret();
  }
  const secret = await keychain.readSecret();
  return createStore<SessionState>((set, get) => ({
    session: parseStoredJson<SessionResponse>(secret),
    saveSession: async (session) => {
      set({ session });
      await keychain.writeSecret(JSON.stringify(session));
      await storage.setItem(HAS_SESSION_KEY, 'true');
    },
    saveUser: async (user) => {
      const { session, saveSession } = get();
      if (session?.user.id === user.id) {
        await saveSession({ ...session, user });
      }
    },
    clearSession: async () => {
      set({ session: null });
      await Promise.all([keychain.deleteSecret(), storage.removeItem(HAS_SESSION_KEY)]);
    },
  }));
}
