import type { MessageResponse } from '@/services/api/types';
import type { OutboxItemOfKind } from '@/store';

export type ExchangeStatus =
  | { name: 'queued' }
  | { name: 'rejected'; errorCode: string }
  | { name: 'extracting' }
  | { name: 'extractionFailed'; message: MessageResponse }
  | { name: 'nothingToReview' }
  | { name: 'unsaved'; message: MessageResponse }
  | { name: 'expired' }
  | { name: 'saveQueued' }
  | { name: 'saveRejected'; saveId: string; errorCode: string }
  | { name: 'saved' }
  | { name: 'discarded' };

interface ExchangeSources {
  storedMessage?: MessageResponse;
  queuedMessage?: OutboxItemOfKind<'message'>;
  queuedSave?: OutboxItemOfKind<'save'>;
  queuedDiscard?: OutboxItemOfKind<'discard'>;
}

const STATUSES_WITHOUT_RESULT: ExchangeStatus['name'][] = [
  'extracting',
  'extractionFailed',
  'expired',
];
const STATUSES_AWAITING_REVIEW: ExchangeStatus['name'][] = [
  'rejected',
  'extractionFailed',
  'unsaved',
  'expired',
  'saveRejected',
];

/** Combines the server's state of a message with what the outbox still holds for it. */
export function getExchangeStatus(sources: ExchangeSources): ExchangeStatus {
  const { storedMessage, queuedMessage, queuedSave, queuedDiscard } = sources;
  if (queuedMessage?.rejection) {
    return { name: 'rejected', errorCode: queuedMessage.rejection.code };
  }
  if (queuedSave?.rejection) {
    return { name: 'saveRejected', saveId: queuedSave.id, errorCode: queuedSave.rejection.code };
  }
  if (queuedSave) {
    return { name: 'saveQueued' };
  }
  if (queuedDiscard) {
    return { name: 'discarded' };
  }
  if (!storedMessage) {
    return { name: 'queued' };
  }
  // A message that has a result can still be queued if only the response was lost.
  const storedStatus = getStoredStatus(storedMessage);
  const isAwaitingResult = queuedMessage && STATUSES_WITHOUT_RESULT.includes(storedStatus.name);
  return isAwaitingResult ? { name: 'queued' } : storedStatus;
}

/** Whether the message stays out of the record unless its author acts. */
export function isAwaitingReview({ name }: ExchangeStatus): boolean {
  return STATUSES_AWAITING_REVIEW.includes(name);
}

function getStoredStatus(message: MessageResponse): ExchangeStatus {
  const { review, syncState } = message;
  if (review && review.status !== 'open') {
    return { name: review.status };
  }
  if (syncState !== 'sent') {
    return syncState === 'failed' ? { name: 'extractionFailed', message } : { name: 'extracting' };
  }
  if (review?.hasExpiredDrafts) {
    return { name: 'expired' };
  }
  return review?.drafts.length ? { name: 'unsaved', message } : { name: 'nothingToReview' };
}
