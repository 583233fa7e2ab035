import { v4 as createUuid } from 'uuid';

import { extractMessage } from '@/services/api/endpoints/messages';

import type { Member } from './server';

export function postMessage({ client, circleId }: Member, text: string) {
  const sentAt = new Date().toISOString();
  return extractMessage(client, circleId, { id: createUuid(), text, inputMode: 'text', sentAt });
}

/** Makes the next extraction of `text` fail, whoever sends it. */
export function injectExtractionFailure({ client }: Member, text: string) {
  return client.post('/dev/extraction-failures', null, { params: { text } });
}
