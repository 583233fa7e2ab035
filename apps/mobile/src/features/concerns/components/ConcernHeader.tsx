import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import { SEVERITY_TONES } from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { SeverityBadge } from '@/features/observations';
import { getToday, joinDetails, useFormatters } from '@/localization';
import type { ConcernResponse } from '@/services/api/types';
import { useIsLargeText } from '@/theme';

import { useStatusText } from '../hooks/useStatusText';
import { getConcernIcon } from '../icons';

interface ConcernHeaderProps {
  concern: ConcernResponse;
  /** Defaults to the facts of an open concern, and to the day and status of any other. */
  subtitle?: string;
  onPress?: () => void;
}

export function ConcernHeader({ concern, subtitle, onPress }: ConcernHeaderProps): ReactElement {
  const { timeZone } = useCircle();
  const isLargeText = useIsLargeText();
  const statusText = useStatusText(concern);
  const day = useFormatters().formatDay(concern.localDate, timeZone);
  const defaultSubtitle =
    concern.status === 'open'
      ? joinDetails(concern.localDate !== getToday(timeZone) && day, concern.facts)
      : joinDetails(day, statusText);

  return (
    <ListRow
      leading={
        !isLargeText && (
          <IconTile icon={getConcernIcon(concern)} tone={SEVERITY_TONES[concern.severity]} />
        )
      }
      title={concern.title}
      subtitle={subtitle ?? defaultSubtitle}
      badge={<SeverityBadge severity={concern.severity} />}
      trailing={null}
      onPress={onPress}
    />
  );
}
