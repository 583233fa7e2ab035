import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './OptionList';

interface CheckboxChipsProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value[];
  onChange: (values: Value[]) => void;
}

export function CheckboxChips<Value extends string | number>({
  options,
  value: checkedValues,
  onChange,
  ...fieldProps
}: CheckboxChipsProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    const otherValues = checkedValues.filter((other) => other !== value);
    onChange(checkedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            aria-checked={checkedValues.includes(value)}
            label={label}
            isSelected={checkedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
