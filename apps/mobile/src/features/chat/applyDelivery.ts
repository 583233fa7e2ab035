import type { MessageResponse, ReviewStatus } from '@/services/api/types';
import type { Delivery } from '@/store';

/** Returns `messages` as they are after a write that the server has acknowledged. */
export function applyDelivery(messages: MessageResponse[], delivery: Delivery): MessageResponse[] {
  switch (delivery.kind) {
    case 'message': {
      const { message, reply } = delivery.response;
      const otherMessages = messages.filter(({ id }) => id !== message.id && id !== reply?.id);
      return [...(reply ? [reply] : []), message, ...otherMessages];
    }
    case 'save':
      return closeReview(messages, delivery.body.sourceMessageId, 'saved');
    case 'discard':
      return closeReview(messages, delivery.messageId, 'discarded');
  }
}

function closeReview(
  messages: MessageResponse[],
  messageId: string | null | undefined,
  status: ReviewStatus
): MessageResponse[] {
  return messages.map((message) =>
    message.id === messageId && message.review?.status === 'open'
      ? { ...message, review: { ...message.review, status, drafts: [] } }
      : message
  );
}
