import { useQueries } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCircles } from '@/features/circles';
import { useNotificationPermission } from '@/features/notifications';
import { getToday } from '@/localization';
import type { CircleSummary, MedicationResponse } from '@/services/api/types';
import type { Reminder } from '@/services/notifications/types';
import { useServices } from '@/services/ServicesContext';
import { usePreference, useUserStores } from '@/store';

import { listReminderTimes, MAX_REMINDER_COUNT } from '../reminders';
import { buildMedicationsQuery } from './useMedications';

interface CircleMedications extends Pick<CircleSummary, 'id' | 'personName' | 'timeZone'> {
  medications: MedicationResponse[];
}

/** Keeps the next reminders of all circles scheduled. */
export function useDoseReminders(): void {
  const { t } = useTranslation('medications');
  const { notifications } = useServices();
  const { apiClient } = useUserStores();
  const { status: permissionStatus } = useNotificationPermission();
  const [reminderCircleIds] = usePreference('reminderCircleIds');
  const circles = (useCircles().data ?? []).filter(
    ({ id, role }) => role !== 'viewer' && reminderCircleIds.includes(id)
  );
  const circleMedications = useQueries({
    queries: circles.map(({ id }) => buildMedicationsQuery(apiClient, id)),
    combine: (results) =>
      circles.map(({ id, personName, timeZone }, index) => ({
        id,
        personName,
        timeZone,
        medications: results[index]?.data ?? [],
        // Changes the result on each day's first refetch, to replace reminders that have fired.
        today: getToday(timeZone),
      })),
  });

  useEffect(() => {
    if (permissionStatus) {
      void notifications.replaceReminders(
        permissionStatus === 'granted' ? buildReminders(circleMedications, t) : []
      );
    }
  }, [circleMedications, permissionStatus, notifications, t]);
}

/** Reminders show on a lock screen, so they name no medication. */
function buildReminders(circles: CircleMedications[], t: TFunction<'medications'>): Reminder[] {
  return circles
    .flatMap(({ medications, timeZone, ...circle }) =>
      listReminderTimes(medications, new Date(), timeZone).map((triggerAt) => ({
        circle,
        triggerAt,
      }))
    )
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ circle, triggerAt }, index) => ({
      id: `dose:${circle.id}:${triggerAt.getTime()}`,
      title: t('reminders.title', { personName: circle.personName }),
      body: t(index === MAX_REMINDER_COUNT - 1 ? 'reminders.lastBody' : 'reminders.body'),
      data: { circleId: circle.id },
      triggerAt,
    }));
}
