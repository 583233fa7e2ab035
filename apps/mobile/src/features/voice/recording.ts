import { AppState } from 'react-native';

import type { SpeechEndReason, SpeechRecognizer, SpeechSession } from '@/services/speech/types';

import { applyUtterance, commitUtterance, createTranscript, formatTranscript } from './transcript';

export const SILENCE_TIMEOUT_MS = 30_000;
/** A recognizer that is stopped before it has opened the microphone never ends its session. */
export const STOP_TIMEOUT_MS = 3_000;

export type RecordingProblem = Exclude<SpeechEndReason, 'completed'> | 'silence' | 'timeout';

interface RecordingOptions {
  speech: SpeechRecognizer;
  languageTag: string;
  initialText: string;
  onChangeText: (text: string) => void;
  onEnd: (problem: RecordingProblem | null) => void;
}

export interface Recording extends SpeechSession {
  hasProducedText: (text: string) => boolean;
}

/** Appends speech to `initialText`, starting a new session whenever a pause ends the last one. */
export function startRecording(options: RecordingOptions): Recording {
  const producedTexts = new Set<string>();
  let transcript = createTranscript(options.initialText);
  let isStopping = false;
  let session = startSession();
  let timer = setTimeout(handleSilenceTimeout, SILENCE_TIMEOUT_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      endRecording('interrupted');
    }
  });

  function startSession(): SpeechSession {
    return options.speech.startSession(options.languageTag, {
      onTranscript: handleTranscript,
      onUtteranceEnd: () => {
        transcript = { ...transcript, isUtteranceFinal: true };
      },
      onEnd: handleSessionEnd,
    });
  }

  function handleTranscript(utterance: string): void {
    if (!isStopping) {
      clearTimeout(timer);
      timer = setTimeout(handleSilenceTimeout, SILENCE_TIMEOUT_MS);
    }
    transcript = applyUtterance(transcript, utterance);
    const text = formatTranscript(transcript);
    producedTexts.add(text);
    options.onChangeText(text);
  }

  function handleSessionEnd(reason: SpeechEndReason): void {
    if (reason !== 'completed') {
      endRecording(reason);
    } else if (isStopping) {
      handleStopped();
    } else {
      transcript = commitUtterance(transcript);
      session = startSession();
    }
  }

  function handleStopped(): void {
    endRecording(producedTexts.size === 0 ? 'silence' : null);
  }

  function handleSilenceTimeout(): void {
    endRecording(producedTexts.size === 0 ? 'silence' : 'timeout');
  }

  function endRecording(problem: RecordingProblem | null): void {
    clearTimeout(timer);
    appStateSubscription.remove();
    session.cancel();
    options.onEnd(problem);
  }

  return {
    stop: () => {
      isStopping = true;
      clearTimeout(timer);
      timer = setTimeout(handleStopped, STOP_TIMEOUT_MS);
      session.stop();
    },
    cancel: () => endRecording(null),
    hasProducedText: (text) => producedTexts.has(text),
  };
}
