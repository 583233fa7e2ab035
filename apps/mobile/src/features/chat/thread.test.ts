import type { MessageResponse, MessageReview, ObservationResponse } from '@/services/api/types';
import type { Delivery, OutboxItemOfKind } from '@/store';

import { applyDelivery } from './applyDelivery';
import { buildThread, type ThreadSources } from './thread';

const SENT_AT = '2026-03-18T15:00:00Z';
const OUTBOX_FIELDS = { id: 'item', circleId: 'circle', sequence: 1 };
const REJECTION = { code: 'role_forbidden', fieldErrors: [] };
const SAVE: OutboxItemOfKind<'save'> = {
  ...OUTBOX_FIELDS,
  kind: 'save',
  body: { sourceMessageId: 'message', observations: [] },
};
const DISCARD = { ...OUTBOX_FIELDS, kind: 'discard', messageId: 'message' } as const;

function buildMessage(
  fields: Partial<MessageResponse> = {},
  reviewFields: Partial<MessageReview> = {}
) {
  const review = { status: 'open', drafts: [{} as ObservationResponse], ...reviewFields };
  const defaults = { id: 'message', sender: 'user', syncState: 'sent', sentAt: SENT_AT, review };
  return { ...defaults, ...fields } as MessageResponse;
}

function buildQueuedMessage(id = 'message', sentAt = SENT_AT): OutboxItemOfKind<'message'> {
  return { ...OUTBOX_FIELDS, kind: 'message', body: { id, sentAt, text: '', inputMode: 'text' } };
}

function buildExchanges(sources: Partial<ThreadSources>) {
  const defaults = { storedMessages: [], queuedMessages: [], queuedSaves: [], queuedDiscards: [] };
  return buildThread({ ...defaults, ...sources }, 'America/Chicago');
}

function getStatusName(sources: Partial<ThreadSources>) {
  return buildExchanges({ storedMessages: [buildMessage()], ...sources })[0]?.status.name;
}

describe('order', () => {
  test('stored and queued messages are sorted by the instant of sending', () => {
    const exchanges = buildExchanges({
      storedMessages: [buildMessage({ id: 'first', sentAt: '2026-03-18T15:00:00Z' })],
      queuedMessages: [buildQueuedMessage('second', '2026-03-18T15:00:00.500Z')],
    });

    expect(exchanges.map(({ request }) => request.id)).toEqual(['first', 'second']);
  });

  test('a message in two pages and in the outbox appears once', () => {
    const storedMessages = [buildMessage(), buildMessage()];

    const exchanges = buildExchanges({ storedMessages, queuedMessages: [buildQueuedMessage()] });

    expect(exchanges).toHaveLength(1);
  });

  test('a day starts at midnight in the time zone of the circle', () => {
    const times = ['2026-03-17T23:00:00Z', '2026-03-18T04:59:00Z', '2026-03-18T05:00:00Z'];

    const exchanges = buildExchanges({
      queuedMessages: times.map((sentAt) => buildQueuedMessage(sentAt, sentAt)),
    });

    expect(exchanges.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
  });
});

describe('status', () => {
  const failedMessage = buildMessage({ syncState: 'failed' });
  const expiredMessage = buildMessage({}, { drafts: [], hasExpiredDrafts: true });
  const queuedMessages = [buildQueuedMessage()];

  test.each<[string, string, Partial<ThreadSources>]>([
    ['no drafts', 'nothingToReview', { storedMessages: [buildMessage({}, { drafts: [] })] }],
    ['no result yet', 'extracting', { storedMessages: [buildMessage({ syncState: 'queued' })] }],
    ['a failed extraction', 'extractionFailed', { storedMessages: [failedMessage] }],
    ['a queued retry', 'queued', { storedMessages: [failedMessage], queuedMessages }],
    ['expired drafts', 'expired', { storedMessages: [expiredMessage] }],
    ['a queued second extraction', 'queued', { storedMessages: [expiredMessage], queuedMessages }],
    ['drafts whose response was lost', 'unsaved', { queuedMessages }],
    ['a queued save', 'saveQueued', { queuedSaves: [SAVE] }],
    ['a rejected save', 'saveRejected', { queuedSaves: [{ ...SAVE, rejection: REJECTION }] }],
    ['a queued discard', 'discarded', { queuedDiscards: [DISCARD] }],
  ])('a message with %s is %s', (_description, expectedName, sources) => {
    expect(getStatusName(sources)).toBe(expectedName);
  });
});

describe('delivery', () => {
  test('an acknowledged save closes the review', () => {
    const delivery: Delivery = { ...SAVE, response: { observations: [], concerns: [] } };

    const storedMessages = applyDelivery([buildMessage()], delivery);

    expect(getStatusName({ storedMessages })).toBe('saved');
  });

  test('an acknowledged discard does not undo a save', () => {
    const storedMessages = applyDelivery([buildMessage({}, { status: 'saved' })], DISCARD);

    expect(getStatusName({ storedMessages })).toBe('saved');
  });

  test('an acknowledged retry replaces the failed message', () => {
    const message = buildMessage();
    const response = { message, reply: null, observations: [], isEmergency: false };
    const delivery: Delivery = { circleId: 'circle', kind: 'message', response };

    expect(applyDelivery([buildMessage({ syncState: 'failed' })], delivery)).toEqual([message]);
  });
});
