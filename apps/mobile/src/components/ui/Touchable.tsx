import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { size } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch target with visual and haptic press feedback. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.triggerFeedback('selection');
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touchTarget, minHeight: size.touchTarget },
  dimmed: { opacity: 0.55 },
});
