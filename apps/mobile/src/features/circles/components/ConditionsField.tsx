import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field } from '@/components/ui';
import { catalog } from '@/features/catalog';
import { spacing } from '@/theme';

interface ConditionsFieldProps {
  value: string[];
  onChange: (conditionCodes: string[]) => void;
}

export function ConditionsField({ value, onChange }: ConditionsFieldProps): ReactElement {
  const { t } = useTranslation('circles', { keyPrefix: 'setup' });
  return (
    <Field label={t('conditions')} hint={t('conditionsHint')}>
      <View style={styles.chips}>
        {catalog.conditions.map(({ code, label }) => {
          const isSelected = value.includes(code);
          return (
            <Chip
              key={code}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((other) => other !== code) : [...value, code])
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
