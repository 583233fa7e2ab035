import { discardMessage, extractMessage } from '@/services/api/endpoints/messages';
import { saveObservations } from '@/services/api/endpoints/observations';
import type { ApiClient } from '@/services/api/types';

import type { Delivery, OutboxRequest } from './types';

export async function sendRequest(client: ApiClient, request: OutboxRequest): Promise<Delivery> {
  const { circleId } = request;
  switch (request.kind) {
    case 'message':
      return { ...request, response: await extractMessage(client, circleId, request.body) };
    case 'save':
      return { ...request, response: await saveObservations(client, circleId, request.body) };
    case 'discard':
      await discardMessage(client, circleId, request.messageId);
      return request;
  }
}
