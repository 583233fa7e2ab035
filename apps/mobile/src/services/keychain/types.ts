/** The app's one secret, in the device's secure storage. */
export interface Keychain {
  readSecret: () => Promise<string | null>;
  writeSecret: (secret: string) => Promise<void>;
  deleteSecret: () => Promise<void>;
}
