import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice, OpenSettingsButton, useAnnouncement } from '@/components/ui';

import type { Dictation } from '../hooks/useDictation';

export function DictationNotice({ dictation }: { dictation: Dictation }): ReactElement | null {
  const { t } = useTranslation('voice');
  const { isListening, problem } = dictation;
  const problemMessage = problem ? t(`problems.${problem}`) : undefined;
  // Only problems are announced: the open microphone would transcribe the screen reader.
  useAnnouncement(problemMessage);

  if (problemMessage) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar style={styles.problem}>
        <Notice icon="microphone-off" message={problemMessage}>
          {problem === 'denied' && <OpenSettingsButton />}
        </Notice>
      </ScrollView>
    );
  }
  return isListening ? <Notice icon="waveform" tone="primary" message={t('listening')} /> : null;
}

const styles = StyleSheet.create({
  // With large text and the keyboard open, a taller notice would push the text box off the screen.
  problem: { flexGrow: 0, maxHeight: 190 },
});
