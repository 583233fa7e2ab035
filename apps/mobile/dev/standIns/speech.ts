import type { SpeechEndReason, SpeechListener, SpeechRecognizer } from '@/services/speech/types';

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  getIsListening: () => boolean;
  emitTranscript: (transcript: string) => void;
  endUtterance: () => void;
  /** Simulates the recognizer ending the session by itself. */
  endSession: (reason: SpeechEndReason) => void;
  /** Sets whether `stop` ends the session at once. The default is true. */
  setEndsOnStop: (endsOnStop: boolean) => void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let activeListener: SpeechListener | null = null;
  let endsOnStop = true;

  function endSession(reason: SpeechEndReason): void {
    const listener = activeListener;
    activeListener = null;
    listener?.onEnd(reason);
  }

  return {
    startSession: (_languageTag, listener) => {
      activeListener = listener;
      return {
        stop: () => {
          if (endsOnStop) {
            endSession('completed');
          }
        },
        cancel: () => {
          activeListener = null;
        },
      };
    },
    getIsListening: () => activeListener !== null,
    emitTranscript: (transcript) => activeListener?.onTranscript(transcript),
    endUtterance: () => activeListener?.onUtteranceEnd(),
    endSession,
    setEndsOnStop: (value) => {
      endsOnStop = value;
    },
  };
}
