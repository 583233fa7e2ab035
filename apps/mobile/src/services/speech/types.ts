/** `completed` covers a call to `stop`, a pause in the speech, and silence. */
export type SpeechEndReason = 'completed' | 'interrupted' | 'offline' | 'unavailable';

export interface SpeechListener {
  /** Receives the whole current utterance each time that the recognizer revises it. */
  onTranscript: (transcript: string) => void;
  /** The current utterance is final, and the next transcript starts a new one. */
  onUtteranceEnd: () => void;
  /** The last event of a session. */
  onEnd: (reason: SpeechEndReason) => void;
}

export interface SpeechSession {
  /** Closes the microphone. A last transcript can still arrive before `onEnd`. */
  stop: () => void;
  /** Closes the microphone and delivers no further event. */
  cancel: () => void;
}

export interface SpeechRecognizer {
  startSession: (languageTag: string, listener: SpeechListener) => SpeechSession;
}
