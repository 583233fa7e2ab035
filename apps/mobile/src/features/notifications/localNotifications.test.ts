import type { NotificationKind } from '@/services/api/types';

import { buildLocalNotifications } from './localNotifications';

function buildPendingNotification(
  kind: NotificationKind,
  observationId: string,
  circleId = 'ruth'
) {
  const id = `notification-${observationId}`;
  return { id, kind, circleId, observationId, userId: '', title: '', body: '', createdAt: '' };
}

function listObservationIds(...pending: ReturnType<typeof buildPendingNotification>[]) {
  return buildLocalNotifications(pending).map(({ data }) => data.observationId);
}

test('every concern is displayed, the oldest first', () => {
  const pending = [
    buildPendingNotification('concern', 'new'),
    buildPendingNotification('concern', 'old'),
  ];

  expect(listObservationIds(...pending)).toEqual(['old', 'new']);
});

test('observations of one circle collapse into the newest', () => {
  const pending = [
    buildPendingNotification('observation', 'new'),
    buildPendingNotification('observation', 'old'),
  ];

  expect(listObservationIds(...pending)).toEqual(['new']);
});

test('observations of different circles stay separate', () => {
  const pending = [
    buildPendingNotification('observation', 'new'),
    buildPendingNotification('observation', 'old', 'walter'),
  ];

  expect(listObservationIds(...pending)).toEqual(['old', 'new']);
});
