import { once } from 'node:events';
import { createServer } from 'node:http';

import { createAuthenticatedClient } from './client';
import { isRejection } from './errors';

async function sendRequest(status, contentType, body = '') {
  const server = createServer((_request, response) =>
    response.writeHead(status, { 'content-type': contentType, connection: 'close' }).end(body)
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createAuthenticatedClient(`http://127.0.0.1:${server.address().port}`, {
    getSession: () => ({ accessToken: 'token' }),
  });
  return client.post('/').finally(() => server.close());
}

test.each([
  [200, 'text/html; charset=utf-8'],
  [403, 'text/html'],
  [404, 'text/plain'],
  [404, 'application/json'],
])('a %d of type %s from a proxy is a network error', async (status, contentType) => {
  await expect(sendRequest(status, contentType)).rejects.toMatchObject({
    code: 'network_error',
    status: undefined,
  });
});

test.each([
  ['problem details', 403, 'application/problem+json', '{"code":"role_forbidden"}'],
  ['the size limit of a proxy', 413, 'text/html', ''],
])('a response with %s is a rejection', async (_description, status, contentType, body) => {
  expect(await sendRequest(status, contentType, body).catch(isRejection)).toBe(true);
});
