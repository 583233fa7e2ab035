import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow, ListCard } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ReadingRow, useAuthorName, type ReadingDetail } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';

export function ReadingFacts({ reading, sourceMessageText }: ReadingDetail): ReactElement {
  const { t } = useTranslation(['records', 'catalog']);
  const { timeZone } = useCircle();
  const { formatDayAndTime } = useFormatters();
  const authorName = useAuthorName()(reading);
  const sourceText = sourceMessageText ?? reading.sourceText;
  const describeAction = (instant: string): string =>
    joinDetails(authorName, formatDayAndTime(instant, timeZone));

  const facts = [
    { label: t('detail.details'), text: reading.valueText },
    { label: t('detail.loggedBy'), text: describeAction(reading.createdAt) },
    { label: t('detail.editedBy'), text: reading.editedAt && describeAction(reading.editedAt) },
    { label: t('detail.source'), text: sourceText && t('detail.quote', { text: sourceText }) },
    { label: t('detail.sensitive'), text: reading.sensitive && t('detail.sensitiveHint') },
  ];

  return (
    <ListCard>
      <ReadingRow
        reading={reading}
        subtitle={joinDetails(
          t(`catalog:categories.${reading.category}`),
          formatDayAndTime(reading.observedAt, timeZone)
        )}
      />
      {facts.map(({ label, text }) => text && <FactRow key={label} label={label} text={text} />)}
    </ListCard>
  );
}
