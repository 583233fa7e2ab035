import { parseHttpsOrigin } from './parseHttpsOrigin';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://api.example.com:8443/', 'https://api.example.com:8443'],
])('parses %s', (url, expectedOrigin) => {
  expect(parseHttpsOrigin(url)).toBe(expectedOrigin);
});

test.each(['http://api.example.com', 'api.example.com', 'https://example.com/api', '', undefined])(
  'rejects %j',
  (url) => {
    expect(() => parseHttpsOrigin(url)).toThrow('Expected an HTTPS origin');
  }
);
