import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, Notice } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useCurrentTime } from '@/localization';
import { useIsOutboxWaiting } from '@/store';

import { buildDoseChecklist } from '../doseChecklist';
import type { Schedule } from '../doses';
import { DoseTargetRow } from './DoseTargetRow';
import { ExpandableRow } from './ExpandableRow';
import { RecordedDoseRow } from './RecordedDoseRow';
import { SlotGroupRow } from './SlotGroupRow';

interface TodayDosesCardProps {
  schedule: Schedule;
  hasLoadError: boolean;
}

export function TodayDosesCard({ schedule, hasLoadError }: TodayDosesCardProps): ReactElement {
  const { t } = useTranslation('medications');
  const isDisconnected = useIsOutboxWaiting() || hasLoadError;
  const checklist = buildDoseChecklist(schedule, useCurrentTime(), useCircle().timeZone);
  if (!checklist) {
    return <Notice icon="wifi-off" tone="warning" message={t('doses.scheduleExpired')} />;
  }
  const { slotGroups, asNeededTargets, unmatchedDoses } = checklist;
  if (slotGroups.length + asNeededTargets.length + unmatchedDoses.length === 0) {
    return <Notice message={t('doses.noneToday')} />;
  }

  return (
    <>
      {isDisconnected && <Notice icon="wifi-off" tone="warning" message={t('doses.offline')} />}
      <ListCard>
        {unmatchedDoses.map((dose) => (
          <RecordedDoseRow
            key={dose.observationId}
            dose={dose}
            leading={<IconTile icon="pill" />}
          />
        ))}
        {slotGroups.map((group) => (
          <SlotGroupRow key={group.scheduledAt} schedule={schedule} group={group} />
        ))}
        {asNeededTargets.length > 0 && (
          <ExpandableRow
            title={t('scheduleKinds.asNeeded')}
            summary={asNeededTargets.map(({ medication }) => medication.name).join(', ')}
            leading={<IconTile icon="pill" />}
          >
            {asNeededTargets.map((target) => (
              <DoseTargetRow key={target.medication.id} schedule={schedule} target={target} />
            ))}
          </ExpandableRow>
        )}
      </ListCard>
    </>
  );
}
