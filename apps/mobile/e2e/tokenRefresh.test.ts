import { createAuthenticatedClient } from '@/services/api/client';
import { deleteSession } from '@/services/api/endpoints/auth';
import { getProfile } from '@/services/api/endpoints/profile';

import { startProxy } from './support/proxy';
import { API_URL, createAccount } from './support/server';

function createClientWithExpiredToken(account, apiUrl = API_URL) {
  let session = { ...account.session, accessToken: 'expired' };
  const source = {
    getSession: () => session,
    onRefreshed: jest.fn((newSession) => (session = newSession)),
    onRefreshRejected: jest.fn(),
  };
  return { client: createAuthenticatedClient(apiUrl, source), ...source };
}

test('concurrent requests share one refresh', async () => {
  const { client, onRefreshed } = createClientWithExpiredToken(await createAccount('Anna'));

  await Promise.all([getProfile(client), getProfile(client), getProfile(client)]);

  expect(onRefreshed).toHaveBeenCalledTimes(1);
});

test('a rejected refresh signs out', async () => {
  const account = await createAccount('Anna');
  await deleteSession(account.client);
  const { client, onRefreshRejected } = createClientWithExpiredToken(account);

  await expect(getProfile(client)).rejects.toMatchObject({ status: 401 });
  expect(onRefreshRejected).toHaveBeenCalled();
});

test('a network error does not sign out', async () => {
  const proxy = await startProxy(API_URL);
  proxy.setIsBlocked(true);
  const { client, onRefreshRejected } = createClientWithExpiredToken(
    await createAccount('Anna'),
    proxy.url
  );

  await expect(getProfile(client).finally(proxy.close)).rejects.toMatchObject({
    code: 'network_error',
  });
  expect(onRefreshRejected).not.toHaveBeenCalled();
});
