import { useState } from 'react';

import { useCircle } from '@/features/circles';
import { useUserStores } from '@/store';

/** The questions are kept on the phone, because people collect them in the days before a visit. */
export function useVisitQuestions(): [string[], (questions: string[]) => void] {
  const { unsavedInput } = useUserStores();
  const inputKey = `visitQuestions:${useCircle().id}`;
  const [questions, setQuestions] = useState(
    () => unsavedInput.readInput<string[]>(inputKey) ?? ['']
  );

  function saveQuestions(nextQuestions: string[]): void {
    setQuestions(nextQuestions);
    unsavedInput.writeInput(inputKey, nextQuestions);
  }

  return [questions, saveQuestions];
}
