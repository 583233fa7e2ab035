import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {options.map((option) => (
        <ListRow
          key={option.value ?? option.label}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          onPress={() => onChange(option.value)}
          trailing={
            option.value === value ? (
              <Icon name="radiobox-marked" color={colors.primary} />
            ) : (
              <Icon name="radiobox-blank" />
            )
          }
        />
      ))}
    </View>
  );
}
