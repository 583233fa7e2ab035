import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListCard, ListRow } from '@/components/ui';
import { getLocalDate, joinDetails, useFormatters } from '@/localization';
import type { CircleSummary } from '@/services/api/types';

import { useOpenCircle } from '../hooks/useOpenCircle';

export function CircleList({ circles }: { circles: CircleSummary[] }): ReactElement {
  const { t } = useTranslation('circles');
  const { formatDay } = useFormatters();
  const openCircle = useOpenCircle();

  function describeLastEntry({ lastEntryAt, timeZone }: CircleSummary): string {
    return lastEntryAt
      ? t('lastEntry', { day: formatDay(getLocalDate(new Date(lastEntryAt), timeZone), timeZone) })
      : t('noEntries');
  }

  return (
    <ListCard>
      {circles.map((circle) => (
        <ListRow
          key={circle.id}
          leading={<Avatar name={circle.personName} />}
          title={circle.personName}
          subtitle={joinDetails(t(`roles.${circle.role}`), describeLastEntry(circle))}
          badge={
            circle.unreviewedMessageCount > 0 && (
              <Badge
                tone="warning"
                label={t('unreviewed', { count: circle.unreviewedMessageCount })}
              />
            )
          }
          onPress={() => openCircle(circle.id)}
        />
      ))}
    </ListCard>
  );
}
