import type { SharedFile, Sharing } from '@/services/sharing/types';

export interface FakeSharing extends Sharing {
  getSharedTexts: () => string[];
  /** Returns the files shared since the last `clearSharedFiles`. */
  getSharedFiles: () => SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  let sharedFiles: SharedFile[] = [];
  return {
    shareText: (text) => {
      sharedTexts.push(text);
      return Promise.resolve();
    },
    shareFile: (file) => {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    clearSharedFiles: () => {
      sharedFiles = [];
      return Promise.resolve();
    },
    getSharedTexts: () => sharedTexts,
    getSharedFiles: () => sharedFiles,
  };
}
