import { useState, type ReactElement } from 'react';

import { BottomSheet, OptionList, type Option } from '@/components/ui';

import { FilterChip } from './FilterChip';

interface OptionFilterProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function OptionFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <FilterChip
        label={label}
        valueText={value && (selectedOption?.label ?? label)}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList
            accessibilityLabel={label}
            options={options}
            value={value}
            onChange={selectValue}
          />
        </BottomSheet>
      )}
    </>
  );
}
