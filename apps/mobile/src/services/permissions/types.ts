/** `undetermined` means that a request can still show the system's prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Dictation needs the microphone and, on iOS, speech recognition. */
export interface Permissions {
  getDictationStatus: () => Promise<PermissionStatus>;
  requestDictation: () => Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
