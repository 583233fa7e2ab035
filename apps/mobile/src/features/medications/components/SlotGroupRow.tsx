import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useAuthorName } from '@/features/observations';
import { joinDetails } from '@/localization';

import type { Schedule } from '../doses';
import { useDoseText } from '../hooks/useDoseText';
import { useRecordDoses } from '../hooks/useRecordDoses';
import { STATUS_STYLES } from '../statusStyles';
import type { SlotGroup } from '../doseChecklist';
import { DoseTargetRow } from './DoseTargetRow';
import { ExpandableRow } from './ExpandableRow';
import { StatusBadge } from './StatusBadge';

interface SlotGroupRowProps {
  schedule: Schedule;
  group: SlotGroup;
}

export function SlotGroupRow({ schedule, group }: SlotGroupRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const { role } = useCircle();
  const recordDoses = useRecordDoses();
  const getAuthorName = useAuthorName();
  const { slots, emptySlots, doses, slotStatuses, status } = group;
  const time = useDoseText().formatInstant(group.scheduledAt);
  const authorNames = [...new Set(doses.map(getAuthorName))].join(', ');
  const recordAllLabel = t(doses.length > 0 ? 'doses.recordRest' : 'doses.recordAll');

  function listSummaryLines(): string[] {
    const distinctStatuses = [...new Set(slotStatuses)];
    const lines = distinctStatuses.map((slotStatus) => {
      const names = slots
        .filter((_, index) => slotStatuses[index] === slotStatus)
        .map(({ medication }) => medication.name)
        .join(', ');
      return distinctStatuses.length > 1
        ? t('doses.namesWithStatus', { status: t(`doses.statuses.${slotStatus}`), names })
        : names;
    });
    return emptySlots.length > 0 ? lines : [...lines, t('doses.recordedBy', { authorNames })];
  }

  return (
    <ExpandableRow
      title={time}
      summary={listSummaryLines().join('\n')}
      leading={<IconTile {...STATUS_STYLES[status]} />}
      badge={<StatusBadge status={status} />}
      shouldExpand={group.shouldExpand}
    >
      {role !== 'viewer' && emptySlots.length > 1 && (
        <Button
          label={recordAllLabel}
          accessibilityLabel={joinDetails(recordAllLabel, time)}
          onPress={() => recordDoses(emptySlots, 'given')}
        />
      )}
      {slots.map((slot) => (
        <DoseTargetRow key={slot.medication.id} schedule={schedule} target={slot} />
      ))}
    </ExpandableRow>
  );
}
