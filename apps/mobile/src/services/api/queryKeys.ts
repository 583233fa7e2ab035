import type { QueryKey } from '@tanstack/react-query';

export type CircleResource =
  | 'attachments'
  | 'concerns'
  | 'dashboard'
  | 'invites'
  | 'medications'
  | 'members'
  | 'messages'
  | 'notes'
  | 'observations';

export const CIRCLE_LIST_KEY: QueryKey = ['circleList'];
export const NOTIFICATIONS_KEY: QueryKey = ['notifications'];
export const PROFILE_KEY: QueryKey = ['profile'];

/** Returns the prefix of all keys of one circle. */
export function getCircleKey(circleId: string): QueryKey {
  return ['circle', circleId];
}

export function getResourceKey(
  circleId: string,
  resource: CircleResource,
  ...parameters: unknown[]
): QueryKey {
  return [...getCircleKey(circleId), resource, ...parameters];
}
