import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, BottomSheet, Button, DateTimeField, OptionList } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { addDays, getInstant, getLocalDate, getToday, useFormatters } from '@/localization';

import type { RecordFilters } from '../filters';
import { FilterChip } from './FilterChip';

const PRESET_DAY_COUNTS = [1, 7, 30, 90];

type DateRange = Pick<RecordFilters, 'firstDate' | 'lastDate'>;

interface DateFilterProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateFilter({
  value: { firstDate, lastDate },
  onChange,
}: DateFilterProps): ReactElement {
  const { t } = useTranslation('records', { keyPrefix: 'filters' });
  const { timeZone } = useCircle();
  const { formatDate } = useFormatters();
  const today = getToday(timeZone);
  const [isOpen, setIsOpen] = useState(false);
  const [customRange, setCustomRange] = useState({
    firstDate: addDays(today, -13),
    lastDate: today,
  });
  const presets = PRESET_DAY_COUNTS.map((count) => ({
    value: addDays(today, 1 - count),
    label: t('lastDays', { count }),
  }));

  function describeRange(): string | null {
    if (!firstDate) {
      return null;
    }
    const preset = lastDate ? undefined : presets.find(({ value }) => value === firstDate);
    return (
      preset?.label ??
      t('range', { first: formatDate(firstDate), last: formatDate(lastDate ?? today) })
    );
  }

  function applyDates(dates: string[]): void {
    const [earlierDate = null, laterDate = null] = dates.sort();
    setIsOpen(false);
    onChange({ firstDate: earlierDate, lastDate: laterDate });
  }

  return (
    <>
      <FilterChip
        label={t('dates')}
        valueText={describeRange()}
        onOpen={() => setIsOpen(true)}
        onClear={() => applyDates([])}
      />
      {isOpen && (
        <BottomSheet title={t('dates')} onClose={() => setIsOpen(false)}>
          <OptionList
            accessibilityLabel={t('dates')}
            options={presets}
            value={null}
            onChange={(date) => applyDates([date])}
          />
          <AdaptiveRow>
            {(['firstDate', 'lastDate'] as const).map((bound) => (
              <DateTimeField
                key={bound}
                label={t(bound)}
                mode="date"
                timeZone={timeZone}
                value={getInstant(customRange[bound], '12:00', timeZone)}
                onChange={(instant) =>
                  setCustomRange({ ...customRange, [bound]: getLocalDate(instant, timeZone) })
                }
              />
            ))}
          </AdaptiveRow>
          <Button label={t('applyDates')} onPress={() => applyDates(Object.values(customRange))} />
        </BottomSheet>
      )}
    </>
  );
}
