import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

interface FilterChipProps {
  label: string;
  /** Null while the filter is off. */
  valueText: string | null;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({ label, valueText, onOpen, onClear }: FilterChipProps): ReactElement {
  const { t } = useTranslation('records');
  return valueText ? (
    <Chip
      label={valueText}
      aria-label={t('filters.clearOne', { valueText })}
      trailingIcon="close"
      isSelected
      onPress={onClear}
    />
  ) : (
    <Chip label={label} trailingIcon="chevron-down" onPress={onOpen} />
  );
}
