import type { AppServices } from './types';

/** Deletes the user's data that is outside `services.storage` and `services.keychain`. */
export async function clearDeviceData(services: AppServices): Promise<void> {
  await Promise.all([
    services.sharing.clearSharedFiles(),
    services.photoPicker.clearPickedPhotos(),
    services.notifications.cancelAll(),
  ]);
}
