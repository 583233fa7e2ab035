import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import { SEVERITY_TONES } from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { SensitiveIcon, SeverityBadge } from '@/features/observations';
import { getToday, joinDetails, useFormatters } from '@/localization';
import type { ConcernResponse } from '@/services/api/types';

import { useStatusText } from '../hooks/useStatusText';
import { getConcernIcon } from '../icons';

interface ConcernHeaderProps {
  concern: ConcernResponse;
  /** Defaults to the time and facts of an open concern, and to the day and status of any other. */
  subtitle?: string;
  onPress?: () => void;
}

export function ConcernHeader({ concern, subtitle, onPress }: ConcernHeaderProps): ReactElement {
  const { timeZone } = useCircle();
  const statusText = useStatusText(concern);
  const { formatDay, formatDayAndTime, formatTime } = useFormatters();
  const day = formatDay(concern.localDate, timeZone);
  const isToday = concern.localDate === getToday(timeZone);
  const time = (isToday ? formatTime : formatDayAndTime)(concern.observedAt, timeZone);
  const subtitlesByStatus = {
    open: joinDetails(time, concern.facts),
    acknowledged: joinDetails(day, statusText),
    resolved: `${day}\n${statusText}`,
  };
  const tone = concern.status === 'resolved' ? 'neutral' : SEVERITY_TONES[concern.severity];

  return (
    <ListRow
      leading={<IconTile icon={getConcernIcon(concern)} tone={tone} />}
      title={concern.title}
      subtitle={subtitle ?? subtitlesByStatus[concern.status]}
      badge={!concern.resolutionReason && <SeverityBadge severity={concern.severity} />}
      trailing={concern.sensitive && <SensitiveIcon />}
      onPress={onPress}
    />
  );
}
