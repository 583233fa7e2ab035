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
  const { slots, emptySlots, doses, status } = group;
  const time = useDoseText().formatInstant(group.scheduledAt);
  const medicationNames = slots.map(({ medication }) => medication.name).join(', ');
  const authorNames = [...new Set(doses.map(getAuthorName))].join(', ');
  const recordAllLabel = t(doses.length > 0 ? 'doses.recordRest' : 'doses.recordAll');

  return (
    <ExpandableRow
      title={time}
      summary={
        emptySlots.length > 0
          ? medicationNames
          : t('doses.recordedBy', { medicationNames, authorNames })
      }
      leading={<IconTile {...STATUS_STYLES[status]} />}
      badge={<StatusBadge status={status} />}
      shouldExpand={group.needsAttention}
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
