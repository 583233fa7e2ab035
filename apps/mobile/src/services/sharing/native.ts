import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { encodeBase64 } from '../encodeBase64';
import type { Sharing } from './types';

// Android's file provider can share files only from the cache directory.
const SHARE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/shared`;

export const nativeSharing: Sharing = {
  shareText: async (message) => {
    await Share.open({ message, failOnCancel: false });
  },
  // The file outlives the call, because the receiving app reads it after the sheet has closed.
  shareFile: async ({ name, mimeType, bytes }) => {
    const fileName = name.replaceAll('/', '-');
    await BlobUtil.fs.writeFile(`${SHARE_DIRECTORY}/${fileName}`, encodeBase64(bytes), 'base64');
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  clearSharedFiles: async () => {
    if (await BlobUtil.fs.exists(SHARE_DIRECTORY)) {
      await BlobUtil.fs.unlink(SHARE_DIRECTORY);
    }
  },
};
