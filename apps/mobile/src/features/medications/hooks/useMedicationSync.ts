import { useCircle } from '@/features/circles';
import { useCurrentUser, useDeliveryListener, useUserStores } from '@/store';

import { addDoses, type Schedule } from '../doses';
import { useAllergies } from './useAllergies';
import { getScheduleKey, useDoseSchedule } from './useDoseSchedule';
import { useMedications } from './useMedications';

/** Keeps the phone's copy of a circle's medications, allergies and doses current. */
export function useMedicationSync(): void {
  const { queryClient } = useUserStores();
  const circle = useCircle();
  const user = useCurrentUser();
  useMedications();
  useAllergies();
  useDoseSchedule();

  // A delivered dose leaves the outbox, so its slot would look empty until a refetch succeeds.
  useDeliveryListener(circle.id, (delivery) => {
    if (delivery.kind === 'save') {
      queryClient.setQueryData<Schedule>(
        getScheduleKey(circle.id),
        (schedule) => schedule && addDoses(schedule, delivery.response.observations, user)
      );
    }
  });
}
