import { clearDeviceData } from '@/services/clearDeviceData';
import { useServices } from '@/services/ServicesContext';
import { clearStorage } from '@/services/storage/scopedStorage';
import { useSessionStore, useUserStores } from '@/store';

/** Returns a function that ends the session on this phone and deletes all of the user's data. */
export function useWipePhone(): () => Promise<void> {
  const services = useServices();
  const stores = useUserStores();
  const sessionStore = useSessionStore();

  return async () => {
    stores.close();
    // This unmounts every screen, so that none writes again after the deletion.
    await sessionStore.getState().clearSession();
    await Promise.all([clearStorage(stores.storage), clearDeviceData(services)]);
  };
}
