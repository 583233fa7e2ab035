import { createAuthenticatedClient } from '@/services/api/client';

import { API_URL } from './server';

export function createClientWithExpiredToken(account, apiUrl = API_URL) {
  let session = { ...account.session, accessToken: 'expired' };
  const source = {
    getSession: () => session,
    onRefreshed: jest.fn((newSession) => (session = newSession)),
    onRefreshRejected: jest.fn(),
  };
  return { client: createAuthenticatedClient(apiUrl, source), ...source };
}
