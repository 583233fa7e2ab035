import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      leading={icon && <Icon name={icon} />}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onHero}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
            ios_backgroundColor={colors.controlBorder}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
