import type { Permissions, PermissionStatus } from '@/services/permissions/types';

export interface FakePermission {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
  /** Simulates a change in the system settings. */
  setStatus: (status: PermissionStatus) => void;
  /** Sets the user's answer to the system's prompt. The default is `granted`. */
  setPromptAnswer: (answer: 'granted' | 'denied') => void;
}

export interface FakePermissions extends Permissions {
  dictation: FakePermission;
  getOpenSettingsCount: () => number;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';
  return {
    getStatus: () => Promise.resolve(status),
    request: () => {
      if (status === 'undetermined') {
        status = promptAnswer;
      }
      return Promise.resolve(status);
    },
    setStatus: (nextStatus) => {
      status = nextStatus;
    },
    setPromptAnswer: (answer) => {
      promptAnswer = answer;
    },
  };
}

export function createFakePermissions(): FakePermissions {
  const dictation = createFakePermission();
  let openSettingsCount = 0;
  return {
    getDictationStatus: dictation.getStatus,
    requestDictation: dictation.request,
    openSettings: () => {
      openSettingsCount += 1;
      return Promise.resolve();
    },
    dictation,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
