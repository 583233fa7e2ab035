import { createStore, type StoreApi } from 'zustand';

import type { SessionResponse, UserResponse } from '@/services/api/types';
import type { Keychain } from '@/services/keychain/types';

interface SessionState {
  session: SessionResponse | null;
  saveSession: (session: SessionResponse) => Promise<void>;
  saveUser: (user: UserResponse) => Promise<void>;
  clearSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export async function openSessionStore(keychain: Keychain): Promise<SessionStore> {
  const secret = await keychain.readSecret();
  return createStore<SessionState>((set, get) => ({
    session: secret ? (JSON.parse(secret) as SessionResponse) : null,
    saveSession: async (session) => {
      set({ session });
      await keychain.writeSecret(JSON.stringify(session));
    },
    saveUser: async (user) => {
      const { session, saveSession } = get();
      if (session?.user.id === user.id) {
        await saveSession({ ...session, user });
      }
    },
    clearSession: async () => {
      set({ session: null });
      await keychain.deleteSecret();
    },
  }));
}
