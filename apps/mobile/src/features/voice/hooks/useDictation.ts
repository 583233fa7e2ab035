import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { startRecording, type Recording, type RecordingProblem } from '../recording';
import { useDictationPermission } from './useDictationPermission';

interface DictationOptions {
  text: string;
  /** Receives `text` with the dictated words appended. */
  onChangeText: (text: string) => void;
}

export interface Dictation {
  isListening: boolean;
  problem: RecordingProblem | 'denied' | null;
  /** Asks for permission first if necessary. */
  start: () => void;
  /** Waits for the last words. */
  stop: () => void;
}

/** Dictates into a text box. Dictation ends when the text is edited or the screen loses focus. */
export function useDictation(options: DictationOptions): Dictation {
  const { speech, locale, haptics } = useServices();
  const { isDenied, requestPermission } = useDictationPermission();
  const [isListening, setIsListening] = useState(false);
  const [problem, setProblem] = useState<RecordingProblem | null>(null);
  const optionsRef = useRef(options);
  const recordingRef = useRef<Recording | null>(null);
  const isStartPendingRef = useRef(false);

  const startWhenPermitted = useCallback(async () => {
    isStartPendingRef.current = true;
    const isGranted = await requestPermission();
    if (!isGranted || !isStartPendingRef.current || recordingRef.current) {
      return;
    }
    setProblem(null);
    setIsListening(true);
    haptics.triggerFeedback('success');
    recordingRef.current = startRecording({
      speech,
      languageTag: locale.languageTag,
      initialText: optionsRef.current.text,
      onChangeText: (text) => optionsRef.current.onChangeText(text),
      onEnd: (endProblem) => {
        recordingRef.current = null;
        setIsListening(false);
        setProblem(endProblem);
        if (endProblem) {
          haptics.triggerFeedback('error');
        }
      },
    });
  }, [haptics, locale, requestPermission, speech]);

  const start = useCallback(() => void startWhenPermitted(), [startWhenPermitted]);

  const stop = useCallback(() => {
    isStartPendingRef.current = false;
    recordingRef.current?.stop();
  }, []);

  /** Leaves the text as it is, and clears any problem but `denied`. */
  const cancel = useCallback(() => {
    isStartPendingRef.current = false;
    recordingRef.current?.cancel();
    setProblem(null);
  }, []);

  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  // The next transcript would overwrite an edit, or bring back a message that was just sent.
  useLayoutEffect(() => {
    if (!recordingRef.current?.hasProducedText(options.text)) {
      recordingRef.current?.cancel();
    }
  }, [options.text]);

  useFocusEffect(useCallback(() => cancel, [cancel]));

  return { isListening, problem: isDenied ? 'denied' : problem, start, stop };
}
