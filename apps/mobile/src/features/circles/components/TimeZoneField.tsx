import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, OptionList, SearchField, SelectField, Text } from '@/components/ui';
import timeZones from '@/services/api/generated/timeZones.json';

import { getCityName } from '../getCityName';

const MAX_RESULT_COUNT = 20;
const SUGGESTED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Europe/London',
  'Australia/Sydney',
];

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('circles', { keyPrefix: 'setup' });
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const results = search.trim()
    ? searchTimeZones(search)
    : [...new Set([value, ...SUGGESTED_TIME_ZONES])];

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        icon="earth"
        valueText={getCityName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('timeZone')}
          onClose={() => setIsOpen(false)}
          searchField={
            <SearchField label={t('searchTimeZones')} value={search} onChangeText={setSearch} />
          }
        >
          <OptionList
            accessibilityLabel={t('timeZone')}
            options={results.map((timeZone) => ({ value: timeZone, label: getCityName(timeZone) }))}
            value={value}
            onChange={selectTimeZone}
          />
          {results.length === 0 && <Text color="textSecondary">{t('noTimeZones')}</Text>}
        </BottomSheet>
      )}
    </>
  );
}

function searchTimeZones(search: string): string[] {
  const term = search.trim().toLowerCase();
  return timeZones
    .filter((timeZone) => getCityName(timeZone).toLowerCase().includes(term))
    .slice(0, MAX_RESULT_COUNT);
}
