import * as authEndpoints from '@/services/api/endpoints/auth';
import { getProfile } from '@/services/api/endpoints/profile';
import { ApiError } from '@/services/api/errors';

import { startProxy } from './support/proxy';
import { API_URL, createAccount } from './support/server';
import { createClientWithExpiredToken } from './support/tokens';

test('concurrent requests share one refresh', async () => {
  const { client, onRefreshed } = createClientWithExpiredToken(await createAccount('Anna'));

  await Promise.all([getProfile(client), getProfile(client), getProfile(client)]);

  expect(onRefreshed).toHaveBeenCalledTimes(1);
});

test('a rejected refresh signs out', async () => {
  const account = await createAccount('Anna');
  await authEndpoints.deleteSession(account.client);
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

test('a network error during the refresh does not sign out', async () => {
  const { client, onRefreshRejected } = createClientWithExpiredToken(await createAccount('Anna'));
  jest.spyOn(authEndpoints, 'refreshSession').mockRejectedValueOnce(new ApiError('network_error'));

  await expect(getProfile(client)).rejects.toMatchObject({ code: 'network_error' });
  expect(onRefreshRejected).not.toHaveBeenCalled();
});
