import { CIRCLE_LIST_KEY, getCircleKey } from '@/services/api/queryKeys';
import type { CircleSummary } from '@/services/api/types';
import type { Sharing } from '@/services/sharing/types';
import { clearStorage } from '@/services/storage/scopedStorage';
import type { UserStores } from '@/store';

/** Deletes the phone's copy of each circle that the user left or may now see less of. */
export async function clearRevokedData(
  circles: CircleSummary[],
  stores: UserStores,
  sharing: Sharing
): Promise<void> {
  const previousCircles = stores.queryClient.getQueryData<CircleSummary[]>(CIRCLE_LIST_KEY) ?? [];
  for (const previous of previousCircles) {
    const current = circles.find(({ id }) => id === previous.id);
    if (!current || (previous.sensitiveAccess && !current.sensitiveAccess)) {
      await clearCachedRecord(stores, previous.id);
      await sharing.clearSharedFiles();
    }
    if (!current) {
      await clearUnsentInput(stores, previous.id);
    }
  }
}

async function clearCachedRecord(
  { queryClient, getCircleCache }: UserStores,
  circleId: string
): Promise<void> {
  const filter = { queryKey: getCircleKey(circleId) };
  await queryClient.cancelQueries(filter);
  await clearStorage(getCircleCache(circleId));
  void queryClient.resetQueries(filter);
}

async function clearUnsentInput(
  { outbox, unsavedInput }: UserStores,
  circleId: string
): Promise<void> {
  const items = outbox.store.getState().items.filter((item) => item.circleId === circleId);
  await Promise.all(items.map(({ id }) => outbox.removeItem(id)));
  unsavedInput.removeCircleInput(circleId);
}
