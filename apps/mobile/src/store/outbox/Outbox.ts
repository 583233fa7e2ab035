import { createStore, type StoreApi } from 'zustand';

import { isRejection } from '@/services/api/errors';
import { readAllValues } from '@/services/storage/scopedStorage';
import type { KeyValueStorage } from '@/services/storage/types';

import { SerialWorker } from './SerialWorker';
import type { Delivery, OutboxItem, OutboxRejection, OutboxRequest } from './types';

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

  /** Resolves once `request` is on disk. It replaces any item with the same id. */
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
    if (this.isSettled(id)) {
      return Promise.resolve();
    }
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = this.store.subscribe(({ isRetrying }) => {
        if (this.isSettled(id) || isRetrying) {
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

  private isSettled(id: string): boolean {
    const item = this.findItem(id);
    return !item || item.rejection !== undefined;
  }

  private createWorker(isAssigned: (item: OutboxItem) => boolean): SerialWorker<OutboxItem> {
    return new SerialWorker(
      () => this.store.getState().items.find((item) => isAssigned(item) && !item.rejection),
      (item) => this.deliverItem(item)
    );
  }

  private async deliverItem(item: OutboxItem): Promise<void> {
    const rejection = await this.sendItem(item);
    // An item that was replaced or removed meanwhile is not affected by the old response.
    if (this.findItem(item.id) === item) {
      await (rejection ? this.writeItem({ ...item, rejection }) : this.removeItem(item.id));
    }
  }

  /** Returns the server's reason if it refuses `item`, and throws if `item` must be retried. */
  private async sendItem(item: OutboxItem): Promise<OutboxRejection | null> {
    try {
      const delivery = await this.sendRequest(item);
      this.store.setState({ isRetrying: false });
      this.deliveryListeners.forEach((listener) => listener(delivery));
      return null;
    } catch (error) {
      this.store.setState({ isRetrying: !isRejection(error) });
      if (isRejection(error)) {
        return { code: error.code, fieldErrors: error.fieldErrors };
      }
      throw error;
    }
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
