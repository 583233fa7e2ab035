import { getLocalDate, type LocalDate } from '@/localization';
import type { ExtractRequest, MessageResponse } from '@/services/api/types';
import type { OutboxItemOfKind } from '@/store';

import { getExchangeStatus, type ExchangeStatus } from './exchangeStatus';

/** A user message with its reply, whether it is on the server, in the outbox or in both. */
export interface Exchange {
  request: ExtractRequest;
  localDate: LocalDate;
  status: ExchangeStatus;
  storedMessage?: MessageResponse;
  reply?: MessageResponse;
  isFirstOfDay: boolean;
  isLastQueued: boolean;
}

export interface ThreadSources {
  /** Of several messages with one id, the last is used. */
  storedMessages: MessageResponse[];
  queuedMessages: OutboxItemOfKind<'message'>[];
  queuedSaves: OutboxItemOfKind<'save'>[];
  queuedDiscards: OutboxItemOfKind<'discard'>[];
}

/** Returns the exchanges oldest first. */
export function buildThread(sources: ThreadSources, timeZone: string): Exchange[] {
  const { storedMessages, queuedMessages, queuedSaves, queuedDiscards } = sources;
  const storedById = new Map(storedMessages.map((message) => [message.id, message]));
  const repliesByMessageId = new Map(storedMessages.map((message) => [message.replyToId, message]));

  const exchanges = listRequests(sources).map((request) => {
    const storedMessage = storedById.get(request.id);
    const status = getExchangeStatus({
      storedMessage,
      queuedMessage: queuedMessages.find(({ body }) => body.id === request.id),
      queuedSave: queuedSaves.find(({ body }) => body.sourceMessageId === request.id),
      queuedDiscard: queuedDiscards.find(({ messageId }) => messageId === request.id),
    });
    const localDate = storedMessage?.localDate ?? getLocalDate(new Date(request.sentAt), timeZone);
    return { request, localDate, status, storedMessage, reply: repliesByMessageId.get(request.id) };
  });

  const lastQueued = exchanges.filter(({ status }) => status.name === 'queued').at(-1);
  return exchanges.map((exchange, index) => ({
    ...exchange,
    isFirstOfDay: exchange.localDate !== exchanges[index - 1]?.localDate,
    isLastQueued: exchange === lastQueued,
  }));
}

function listRequests({ storedMessages, queuedMessages }: ThreadSources): ExtractRequest[] {
  const messages = [
    ...queuedMessages.map(({ body }) => body),
    ...storedMessages.filter(({ sender }) => sender === 'user'),
  ];
  const requestsById = new Map(
    messages.map(({ id, text, inputMode, sentAt }) => [id, { id, text, inputMode, sentAt }])
  );
  return [...requestsById.values()].sort(
    (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt)
  );
}
