import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';

import { nativeSharing } from './native';

const mockFilesByPath = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => {
  const listFiles = (prefix) =>
    [...mockFilesByPath.keys()].filter((path) => path.startsWith(prefix));
  return {
    fs: {
      dirs: { CacheDir: '/cache' },
      writeFile: async (path, data, encoding) =>
        mockFilesByPath.set(path, Buffer.from(data, encoding)),
      exists: async (path) => listFiles(path).length > 0,
      unlink: async (path) => listFiles(path).forEach((file) => mockFilesByPath.delete(file)),
    },
  };
});

const FILE = { name: 'Ruth.pdf', mimeType: 'application/pdf', bytes: new ArrayBuffer(1) };
const getSharedPath = () => fileURLToPath(Share.open.mock.lastCall[0].url);

beforeEach(() => mockFilesByPath.clear());

test('shares text without treating a dismissal as an error', async () => {
  await nativeSharing.shareText('K7QM 4XTD');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'K7QM 4XTD', failOnCancel: false });
});

test('shares every byte of a large binary file', async () => {
  const content = randomBytes(1_000_003);

  await nativeSharing.shareFile({ ...FILE, bytes: Uint8Array.from(content).buffer });

  expect(mockFilesByPath.get(getSharedPath()).equals(content)).toBe(true);
});

test.each([
  ['José #2 100%.pdf', '/cache/shared/José #2 100%.pdf'],
  ['../Mom/Ruth.pdf', '/cache/shared/..-Mom-Ruth.pdf'],
])('shares the name %j from %j', async (name, expectedPath) => {
  await nativeSharing.shareFile({ ...FILE, name });

  expect([...mockFilesByPath.keys()]).toEqual([expectedPath]);
  expect(getSharedPath()).toBe(expectedPath);
});

test('clears shared files and nothing else in the cache', async () => {
  mockFilesByPath.set('/cache/photo.jpg', Buffer.alloc(1));
  await nativeSharing.shareFile(FILE);

  await nativeSharing.clearSharedFiles();

  expect([...mockFilesByPath.keys()]).toEqual(['/cache/photo.jpg']);
});
