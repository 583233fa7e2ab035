interface Transcript {
  /** What was typed, followed by the utterances that the recognizer can no longer revise. */
  committedText: string;
  utterance: string;
  isUtteranceFinal: boolean;
}

export function createTranscript(committedText: string): Transcript {
  return { committedText, utterance: '', isUtteranceFinal: false };
}

/** Adds no punctuation, because a pause can fall inside a sentence: "no … chest pain". */
export function formatTranscript({ committedText, utterance }: Transcript): string {
  const separator = utterance !== '' && /\S$/.test(committedText) ? ' ' : '';
  return committedText + separator + utterance;
}

export function commitUtterance(transcript: Transcript): Transcript {
  return createTranscript(formatTranscript(transcript));
}

export function applyUtterance(transcript: Transcript, utterance: string): Transcript {
  // Depending on its version, iOS repeats a final utterance, extends it or starts a new one.
  const isExtension = `${utterance} `.startsWith(`${transcript.utterance} `);
  const { committedText } =
    transcript.isUtteranceFinal && !isExtension ? commitUtterance(transcript) : transcript;
  return { committedText, utterance, isUtteranceFinal: false };
}
