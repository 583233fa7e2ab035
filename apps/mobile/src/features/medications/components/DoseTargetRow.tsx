import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { joinDetails } from '@/localization';

import {
  findDecisiveDose,
  isGiven,
  listTargetDoses,
  type DoseTarget,
  type Schedule,
} from '../doses';
import { useDoseText } from '../hooks/useDoseText';
import { findTargetStatus } from '../doseChecklist';
import { DoseRecorder } from './DoseRecorder';
import { DoseSheet } from './DoseSheet';
import { StatusBadge } from './StatusBadge';

interface DoseTargetRowProps {
  schedule: Schedule;
  target: DoseTarget;
}

/** Offers one-tap buttons until a dose is recorded. After that they are in `DoseSheet`. */
export function DoseTargetRow({ schedule, target }: DoseTargetRowProps): ReactElement {
  const { t } = useTranslation('medications', { keyPrefix: 'doses' });
  const { formatAttribution, formatInstant } = useDoseText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const doses = listTargetDoses(schedule, target);
  const status = findTargetStatus(schedule, target, new Date());

  function listDetailLines(): string[] {
    const dose = findDecisiveDose(doses);
    if (status === 'repeated') {
      return doses.filter(isGiven).map(formatAttribution);
    }
    if (status && dose) {
      return [formatAttribution(dose)];
    }
    const syncTime = formatInstant(schedule.generatedAt);
    return dose && isGiven(dose)
      ? [
          t('lastGiven', { attribution: formatAttribution(dose) }),
          t('lastSynced', { time: syncTime }),
        ]
      : [joinDetails(t('statuses.unrecorded'), t('lastSynced', { time: syncTime }))];
  }

  return (
    <>
      <ListRow
        title={joinDetails(target.medication.name, target.medication.dose)}
        subtitle={listDetailLines().join('\n')}
        badge={status && <StatusBadge status={status} />}
        onPress={doses.length > 0 ? () => setIsSheetOpen(true) : undefined}
      />
      {!status && <DoseRecorder target={target} />}
      {isSheetOpen && (
        <DoseSheet
          target={target}
          doses={doses}
          isRepeated={status === 'repeated'}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
