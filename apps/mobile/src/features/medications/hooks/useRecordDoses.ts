import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { DoseOutcome } from '@/services/api/types';
import { useUserStores } from '@/store';

import { buildDoseRow, type DoseTarget } from '../doses';

/** Returns a function that queues one observation for each target. */
export function useRecordDoses(): (targets: DoseTarget[], outcome: DoseOutcome) => Promise<void> {
  const { t } = useTranslation('medications');
  const { outbox } = useUserStores();
  const circle = useCircle();
  const toast = useToast();
  // The buttons stay on screen until the save is on disk, and a double tap must record one dose.
  const isEnqueuing = useRef(false);

  return async (targets, outcome) => {
    if (isEnqueuing.current) {
      return;
    }
    isEnqueuing.current = true;
    const observations = targets.map((target) => ({
      id: createUuid(),
      ...buildDoseRow(target, outcome, new Date()),
    }));
    try {
      await outbox.enqueue({
        kind: 'save',
        id: createUuid(),
        circleId: circle.id,
        body: { observations },
      });
      const names = targets.map(({ medication }) => medication.name).join(', ');
      toast.showSuccess(t(`doses.recorded.${outcome}`, { names }));
    } catch (error) {
      toast.showError(error as Error);
    } finally {
      isEnqueuing.current = false;
    }
  };
}
