import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  valueText,
  icon,
  onPress,
  ...props
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const isLargeText = useIsLargeText();
  return (
    <Field {...props}>
      <Touchable
        aria-label={props.label}
        aria-valuetext={valueText}
        onPress={onPress}
        style={[fieldStyles.control, !!props.error && fieldStyles.invalidControl]}
      >
        {icon && !isLargeText && <Icon name={icon} />}
        <Text style={styles.value}>{valueText}</Text>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
