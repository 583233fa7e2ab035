import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useCircleMutation } from '@/features/circles';
import { createMedication, updateMedication } from '@/services/api/endpoints/medications';
import type { MedicationFields } from '@/services/api/types';

/** Updates `medicationId`. Without one, it creates one medication however often it is retried. */
export function useSaveMedication(
  medicationId: string | undefined
): UseMutationResult<void, Error, MedicationFields> {
  const [id] = useState(() => medicationId ?? createUuid());
  const attemptCount = useRef(0);

  return useCircleMutation(async (client, circleId, fields: MedicationFields) => {
    attemptCount.current += 1;
    if (!medicationId) {
      await createMedication(client, circleId, { id, ...fields });
    }
    // After a lost response the server ignores the repeated creation, with any edit in it.
    if (medicationId || attemptCount.current > 1) {
      await updateMedication(client, circleId, { id, ...fields });
    }
  });
}
