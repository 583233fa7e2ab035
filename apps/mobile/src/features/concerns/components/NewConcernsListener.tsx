import { useState, type ReactNode } from 'react';

import { useCircle } from '@/features/circles';
import type { ConcernResponse } from '@/services/api/types';
import { useDeliveryListener } from '@/store';

import { NewConcernsSheet } from './NewConcernsSheet';

/** Shows the author the concerns that a save opened, over whichever screen is open. */
export function NewConcernsListener(): ReactNode {
  const circleId = useCircle().id;
  const [concernsById, setConcernsById] = useState<Record<string, ConcernResponse>>({});
  const concerns = Object.values(concernsById).filter(({ status }) => status === 'open');

  useDeliveryListener(circleId, (delivery) => {
    if (delivery.kind === 'save') {
      const entries = delivery.response.concerns.map((concern) => [concern.id, concern] as const);
      // Saves that were queued offline are delivered in a burst.
      setConcernsById((previous) => ({ ...previous, ...Object.fromEntries(entries) }));
    }
  });

  return (
    concerns.length > 0 && (
      <NewConcernsSheet concerns={concerns} onClose={() => setConcernsById({})} />
    )
  );
}
