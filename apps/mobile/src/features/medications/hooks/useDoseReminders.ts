import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCircles } from '@/features/circles';
import { getLocalTime } from '@/localization';
import { useServices } from '@/services/ServicesContext';
import { usePreference, useUserStores } from '@/store';

import { listReminderTimes } from '../reminders';
import { buildMedicationsQuery } from './useMedications';

/** Schedules the reminders of all circles. They show on a lock screen, so they name no medication. */
export function useDoseReminders(): void {
  const { t } = useTranslation('medications', { keyPrefix: 'reminders' });
  const { notifications } = useServices();
  const { apiClient } = useUserStores();
  const [reminderCircleIds] = usePreference('reminderCircleIds');
  const circles = (useCircles().data ?? []).filter(
    ({ id, role }) => role !== 'viewer' && reminderCircleIds.includes(id)
  );
  const lists = useQueries({
    queries: circles.map(({ id }) => buildMedicationsQuery(apiClient, id)),
    // `dataUpdatedAt` reschedules after every sync, which applies start dates, stop dates and clock changes.
    combine: (results) =>
      circles.map((circle, index) => ({
        circle,
        medications: results[index]?.data ?? [],
        dataUpdatedAt: results[index]?.dataUpdatedAt,
      })),
  });

  useEffect(() => {
    const reminders = lists.flatMap(({ circle, medications }) =>
      listReminderTimes(medications, new Date(), circle.timeZone).map((firstTriggerAt) => ({
        id: `dose-${circle.id}-${getLocalTime(firstTriggerAt, circle.timeZone)}`,
        title: t('notificationTitle', { name: circle.personName }),
        body: t('notificationBody'),
        data: { circleId: circle.id },
        firstTriggerAt,
      }))
    );
    void notifications.replaceDailyReminders(reminders);
  }, [lists, notifications, t]);
}
