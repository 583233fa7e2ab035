import type { SpeechEndReason, SpeechListener, SpeechRecognizer } from '@/services/speech/types';

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  getIsListening: () => boolean;
  emitTranscript: (transcript: string) => void;
  endUtterance: () => void;
  /** Simulates the recognizer ending the session by itself. */
  endSession: (reason: SpeechEndReason) => void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let activeListener: SpeechListener | null = null;

  function endSession(reason: SpeechEndReason): void {
    const listener = activeListener;
    activeListener = null;
    listener?.onEnd(reason);
  }

  return {
    startSession: (_languageTag, listener) => {
      activeListener = listener;
      return {
        stop: () => endSession('completed'),
        cancel: () => {
          activeListener = null;
        },
      };
    },
    getIsListening: () => activeListener !== null,
    emitTranscript: (transcript) => activeListener?.onTranscript(transcript),
    endUtterance: () => activeListener?.onUtteranceEnd(),
    endSession,
  };
}
