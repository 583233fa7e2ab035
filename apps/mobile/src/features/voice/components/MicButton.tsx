import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { createThemedStyles, radius, size, useColors } from '@/theme';

import type { Dictation } from '../hooks/useDictation';

/** Listens while it is held, or from one tap to the next. */
export function MicButton({ dictation }: { dictation: Dictation }): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const colors = useColors();
  const touchRef = useRef({ hasStartedDictation: false, isHold: false });
  const { isListening } = dictation;
  const isDenied = dictation.problem === 'denied';
  const idleIcon = isDenied ? 'microphone-off' : 'microphone';

  // Starting before the touch is known to be a hold keeps the first word.
  function handlePressIn(): void {
    touchRef.current = { hasStartedDictation: !isListening, isHold: false };
    if (!isListening) {
      dictation.start();
    }
  }

  function handleLongPress(): void {
    touchRef.current = { hasStartedDictation: false, isHold: true };
  }

  function handlePressOut(): void {
    if (touchRef.current.isHold) {
      dictation.stop();
    }
  }

  // TalkBack and switch access send a press without a touch.
  function handlePress(): void {
    if (touchRef.current.hasStartedDictation) {
      touchRef.current.hasStartedDictation = false;
    } else if (isListening) {
      dictation.stop();
    } else {
      dictation.start();
    }
  }

  return (
    <Touchable
      aria-label={isListening ? t('stop') : t('start')}
      accessibilityHint={isListening ? undefined : t('startHint')}
      disabled={isDenied}
      // A thumb drifts during a long hold.
      pressRetentionOffset={size.control * 2}
      onPressIn={handlePressIn}
      onLongPress={handleLongPress}
      onPressOut={handlePressOut}
      onPress={handlePress}
      style={[styles.button, isListening && styles.listening, isDenied && styles.denied]}
    >
      <Icon name={isListening ? 'stop' : idleIcon} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      width: size.control,
      height: size.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
    listening: { backgroundColor: colors.danger },
    denied: { backgroundColor: colors.textSecondary },
  })
);
