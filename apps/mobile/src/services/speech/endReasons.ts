import type { SpeechErrorEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';

import type { SpeechEndReason } from './types';

/** The keys are the error constants of android.speech.SpeechRecognizer. */
const ANDROID_END_REASONS: Record<number, SpeechEndReason> = {
  1: 'offline', // ERROR_NETWORK_TIMEOUT
  2: 'offline', // ERROR_NETWORK
  3: 'interrupted', // ERROR_AUDIO
  5: 'interrupted', // ERROR_CLIENT
  6: 'completed', // ERROR_SPEECH_TIMEOUT
  7: 'completed', // ERROR_NO_MATCH
  8: 'interrupted', // ERROR_RECOGNIZER_BUSY
  11: 'completed', // ERROR_SERVER_DISCONNECTED: the next session reconnects
};

/** The keys are the NSError codes of SFSpeechRecognitionTask. */
const IOS_END_REASONS: Record<number, SpeechEndReason> = {
  203: 'completed', // Nothing was recognized
  1107: 'interrupted', // The connection to the speech process was interrupted
  1110: 'completed', // No speech was detected
};

export function getEndReason({ error }: SpeechErrorEvent): SpeechEndReason {
  // On iOS, a call or another app holds the microphone.
  if (error?.code === 'audio') {
    return 'interrupted';
  }
  // Both platforms format a recognizer's error as "<code>/<description>".
  const errorCode = parseInt(error?.message ?? '', 10);
  const endReasons = Platform.OS === 'ios' ? IOS_END_REASONS : ANDROID_END_REASONS;
  return endReasons[errorCode] ?? 'unavailable';
}
