import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { joinDetails, useFormatters } from '@/localization';
import type { ConcernResponse } from '@/services/api/types';

import { useStatusText } from '../hooks/useStatusText';
import { ConcernActions } from './ConcernActions';
import { ConcernCard } from './ConcernCard';
import { ConcernHeader } from './ConcernHeader';

/** A concern's facts and status, with its next step or else its resolution note. */
export function ConcernSummary({ concern }: { concern: ConcernResponse }): ReactElement {
  const { timeZone } = useCircle();
  const { formatDayAndTime } = useFormatters();
  const statusText = useStatusText(concern);
  const statusChangedAt = concern.resolvedAt ?? concern.acknowledgedAt;
  const isUnresolved = concern.status !== 'resolved';

  return (
    <ConcernCard header={<ConcernHeader concern={concern} subtitle={concern.facts} />}>
      {isUnresolved && <Text>{concern.nextStep}</Text>}
      <Text variant="label" color="textSecondary">
        {joinDetails(statusText, statusChangedAt && formatDayAndTime(statusChangedAt, timeZone))}
      </Text>
      {concern.resolutionNote ? <Text selectable>{concern.resolutionNote}</Text> : null}
      {isUnresolved && <ConcernActions concern={concern} />}
    </ConcernCard>
  );
}
