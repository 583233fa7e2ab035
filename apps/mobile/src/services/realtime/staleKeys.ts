import type { QueryKey } from '@tanstack/react-query';

import {
  CIRCLE_LIST_KEY,
  getCircleKey,
  getResourceKey,
  NOTIFICATIONS_KEY,
  type CircleResource,
} from '../api/queryKeys';
import type { RealtimeEvent } from './connection';

// By the part of an event's name before the colon. Other subjects affect the whole circle.
const RESOURCES_BY_SUBJECT: Record<string, CircleResource[] | undefined> = {
  attachment: ['attachments'],
  concern: ['concerns', 'dashboard'],
  extraction: ['messages'],
  medication: ['medications'],
  message: ['messages', 'observations'],
  note: ['notes', 'dashboard'],
};

/** Returns the prefixes of the query keys that `event` makes stale. */
export function getStaleKeys({ name, circleId }: RealtimeEvent): QueryKey[] {
  const [subject = ''] = name.split(':');
  if (subject === 'notification') {
    return [NOTIFICATIONS_KEY];
  }
  if (!circleId) {
    return [];
  }
  const keys = RESOURCES_BY_SUBJECT[subject]?.map((resource) => getResourceKey(circleId, resource));
  return [CIRCLE_LIST_KEY, ...(keys ?? [getCircleKey(circleId)])];
}
