import { discardMessage, extractMessage } from '@/services/api/endpoints/messages';
import { saveObservations } from '@/services/api/endpoints/observations';
import { getErrorCode, isRejection } from '@/services/api/errors';
import type { ApiClient, SaveRequest, WriteResponse } from '@/services/api/types';

import type { Delivery, OutboxRequest } from './types';

export async function sendRequest(client: ApiClient, request: OutboxRequest): Promise<Delivery> {
  const { circleId } = request;
  switch (request.kind) {
    case 'message':
      return { ...request, response: await extractMessage(client, circleId, request.body) };
    case 'save':
      return { ...request, response: await sendSave(client, circleId, request.body) };
    case 'discard':
      await sendDiscard(client, circleId, request.messageId);
      return request;
  }
}

async function sendSave(
  client: ApiClient,
  circleId: string,
  body: SaveRequest
): Promise<WriteResponse> {
  try {
    return await saveObservations(client, circleId, body);
  } catch (error) {
    // A member who was removed and invited again has lost their messages, but the rows are valid.
    if (getErrorCode(error) === 'message_not_found') {
      return saveObservations(client, circleId, { observations: body.observations });
    }
    throw error;
  }
}

/** A refused discard holds no input to keep, and the thread shows its message as unsaved again. */
async function sendDiscard(client: ApiClient, circleId: string, messageId: string): Promise<void> {
  try {
    await discardMessage(client, circleId, messageId);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
  }
}
