import { createStore, type StoreApi } from 'zustand';

import { isRejection } from '@/services/api/errors';
import { readAllValues } from '@/services/storage/scopedStorage';
import type { KeyValueStorage } from '@/services/storage/types';

import { SerialWorker } from './SerialWorker';
import type { Delivery, OutboxItem, OutboxRequest } from './types';

type SendRequest = (request: OutboxRequest) => Promise<Delivery>;
type DeliveryListener = (delivery: Delivery) => void;

interface OutboxState {
  /** Oldest first. Every item is on disk. */
  items: OutboxItem[];
  /** Whether the latest attempt failed and will be repeated. */
  isRetrying: boolean;
}

/** One user's persistent queue of writes. An item leaves it when the server acknowledges it. */
export class Outbox {
  readonly store: StoreApi<OutboxState>;
  private readonly workers: SerialWorker<OutboxItem>[];
  private readonly deliveryListeners = new Set<DeliveryListener>();
  private lastSequence: number;

  static async open(storage: KeyValueStorage, sendRequest: SendRequest): Promise<Outbox> {
    return new Outbox(storage, sendRequest, sortItems(await readAllValues<OutboxItem>(storage)));
  }

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly sendRequest: SendRequest,
    items: OutboxItem[]
  ) {
    this.store = createStore<OutboxState>(() => ({ items, isRetrying: false }));
    this.lastSequence = items.at(-1)?.sequence ?? 0;
    // Messages have their own worker, so that a slow extraction never delays a save.
    this.workers = [
      this.createWorker((item) => item.kind === 'message'),
      this.createWorker((item) => item.kind !== 'message'),
    ];
  }

  /** Resolves once `request` is on disk. It replaces a rejected item with the same id. */
  async enqueue(request: OutboxRequest): Promise<void> {
    this.lastSequence += 1;
    await this.writeItem({ ...request, sequence: this.lastSequence, rejection: undefined });
    this.flush();
  }

  findItem(id: string): OutboxItem | undefined {
    return this.store.getState().items.find((item) => item.id === id);
  }

  /** Resolves once the item is acknowledged or rejected, an attempt fails, or `timeoutMs` ends. */
  waitForAttempt(id: string, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = this.store.subscribe(({ isRetrying }) => {
        const item = this.findItem(id);
        if (!item || item.rejection || isRetrying) {
          stopWaiting();
        }
      });

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async removeItem(id: string): Promise<void> {
    await this.storage.removeItem(id);
    this.store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  }

  flush(): void {
    this.workers.forEach((worker) => worker.resume());
  }

  close(): void {
    this.workers.forEach((worker) => worker.stop());
    this.deliveryListeners.clear();
  }

  /** Calls `listener` with each response, just before its item is removed. */
  subscribeToDeliveries(listener: DeliveryListener): () => void {
    this.deliveryListeners.add(listener);
    return () => this.deliveryListeners.delete(listener);
  }

  private createWorker(isAssigned: (item: OutboxItem) => boolean): SerialWorker<OutboxItem> {
    return new SerialWorker(
      () => this.store.getState().items.find((item) => isAssigned(item) && !item.rejection),
      (item) => this.deliverItem(item)
    );
  }

  private async deliverItem(item: OutboxItem): Promise<void> {
    let delivery: Delivery;
    try {
      delivery = await this.sendRequest(item);
    } catch (error) {
      this.store.setState({ isRetrying: !isRejection(error) });
      if (!isRejection(error)) {
        throw error;
      }
      const rejection = { code: error.code, fieldErrors: error.fieldErrors };
      return this.writeItem({ ...item, rejection });
    }
    this.store.setState({ isRetrying: false });
    this.deliveryListeners.forEach((listener) => listener(delivery));
    await this.removeItem(item.id);
  }

  private async writeItem(item: OutboxItem): Promise<void> {
    await this.storage.setItem(item.id, JSON.stringify(item));
    this.store.setState(({ items }) => ({
      items: sortItems([...items.filter(({ id }) => id !== item.id), item]),
    }));
  }
}

function sortItems(items: OutboxItem[]): OutboxItem[] {
  return items.sort((first, second) => first.sequence - second.sequence);
}
