import Voice, { type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';

import { createTaskQueue } from '../taskQueue';
import { getEndReason } from './endReasons';
import type { SpeechEndReason, SpeechListener, SpeechRecognizer, SpeechSession } from './types';

// `Voice.destroy` removes the handlers when it completes, so the next session must wait for it.
const enqueueTask = createTaskQueue();

/** `Voice.start` subscribes the handlers that are assigned when it is called. */
function assignHandlers(listener: SpeechListener): void {
  function handleResults({ value }: SpeechResultsEvent): void {
    // Recognizers send empty results around a pause, which would erase the utterance.
    const transcript = value?.[0]?.trim();
    if (transcript) {
      listener.onTranscript(transcript);
    }
  }

  Voice.onSpeechError = (event) => listener.onEnd(getEndReason(event));
  if (Platform.OS === 'ios') {
    Voice.onSpeechResults = handleResults;
    // Our patch of the library sets `isFinal` at each pause, as well as at the end of the session.
    Voice.onSpeechRecognized = ({ isFinal }) => isFinal && listener.onUtteranceEnd();
    Voice.onSpeechEnd = () => listener.onEnd('completed');
  } else {
    Voice.onSpeechPartialResults = handleResults;
    // Android sends `onSpeechEnd` before the final result, so the result ends the session.
    Voice.onSpeechResults = (event) => {
      handleResults(event);
      listener.onEnd('completed');
    };
  }
}

function startSession(languageTag: string, listener: SpeechListener): SpeechSession {
  let activeListener: SpeechListener | null = listener;
  let isStopping = false;

  function callRecognizer(task: () => Promise<unknown>): void {
    enqueueTask(task).catch(() => endSession('unavailable'));
  }

  function cancelSession(): void {
    if (activeListener) {
      activeListener = null;
      callRecognizer(() => Voice.destroy());
    }
  }

  function endSession(reason: SpeechEndReason): void {
    if (activeListener) {
      cancelSession();
      // Android answers a stop between two utterances with ERROR_CLIENT.
      listener.onEnd(isStopping && reason === 'interrupted' ? 'completed' : reason);
    }
  }

  callRecognizer(async () => {
    assignHandlers({
      onTranscript: (transcript) => activeListener?.onTranscript(transcript),
      onUtteranceEnd: () => activeListener?.onUtteranceEnd(),
      onEnd: endSession,
    });
    if (await Voice.isAvailable()) {
      await Voice.start(languageTag);
    } else {
      endSession('unavailable');
    }
  });
  return {
    stop: () => {
      isStopping = true;
      callRecognizer(() => Voice.stop());
    },
    cancel: cancelSession,
  };
}

export const nativeSpeechRecognizer: SpeechRecognizer = { startSession };
