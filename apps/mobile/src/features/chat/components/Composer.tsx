import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton, Notice, TextField, useAnnouncement } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { DictationNotice, MicButton, useDictation } from '@/features/voice';
import { useFormatters } from '@/localization';
import { MAX_MESSAGE_LENGTH } from '@/services/api/limits';
import { spacing, useIsLargeText } from '@/theme';

import { useMessageInput } from '../hooks/useMessageInput';
import { SendButton } from './SendButton';

const MAX_INPUT_HEIGHT = 150;

/** Owns the typed text, so that typing renders nothing outside it. */
export function Composer(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { id: circleId, personName } = useCircle();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const { text, changeText, sendMessage } = useMessageInput();
  const [sendCount, setSendCount] = useState(0);
  const dictation = useDictation({ text, onChangeText: (newText) => changeText(newText, 'voice') });

  // The server counts code points. `maxLength` is not used because it truncates a paste silently.
  const characterCount = Array.from(text.trim()).length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const lengthError = t('tooLong', { limit: formatNumber(MAX_MESSAGE_LENGTH) });
  useAnnouncement(isTooLong ? lengthError : undefined);

  function handleSend(): void {
    // The keyboard would cover the reply.
    Keyboard.dismiss();
    // iOS then applies a pending autocorrection, which would put the sent text back in the old box.
    setSendCount(sendCount + 1);
    void sendMessage();
  }

  // It never takes the position of the microphone, which must not move while it is held.
  const sendButton = characterCount > 0 && (
    <SendButton isDisabled={isTooLong} onPress={handleSend} />
  );

  return (
    <>
      <DictationNotice dictation={dictation} />
      {isTooLong && <Notice icon="alert-circle-outline" tone="danger" message={lengthError} />}
      <View style={styles.row}>
        {characterCount === 0 && (
          <View style={styles.manualEntry}>
            <IconButton
              icon="plus-circle-outline"
              accessibilityLabel={t('addEntry')}
              onPress={() => navigation.navigate('Review', { circleId })}
            />
          </View>
        )}
        <TextField
          key={sendCount}
          label={t('message')}
          isLabelHidden
          multiline
          placeholder={isLargeText ? t('message') : t('placeholder', { name: personName })}
          value={text}
          onChangeText={changeText}
          trailing={!isLargeText && <View style={styles.trailing}>{sendButton}</View>}
          style={styles.field}
          inputStyle={styles.input}
        />
        <View>
          {isLargeText && sendButton}
          <MicButton dictation={dictation} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  manualEntry: { alignSelf: 'center', marginStart: -spacing.md, marginEnd: -spacing.sm },
  trailing: { alignSelf: 'flex-end', marginHorizontal: -spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
