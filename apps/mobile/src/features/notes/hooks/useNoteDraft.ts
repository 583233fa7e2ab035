import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useUserStores } from '@/store';

/** `id` changes with `text`: a retry stores no duplicate, and an edited retry is not ignored. */
export interface NoteDraft {
  id: string;
  text: string;
}

interface NoteDraftState {
  draft: NoteDraft;
  changeText: (text: string) => void;
  removeDraft: () => void;
}

/** Keeps typed text on the phone under `draftKey` until it is submitted. */
export function useNoteDraft(draftKey: string): NoteDraftState {
  const { unsavedInput } = useUserStores();
  const [draft, setDraft] = useState(
    () => unsavedInput.readInput<NoteDraft>(draftKey) ?? createDraft('')
  );

  function changeText(text: string): void {
    const nextDraft = createDraft(text);
    setDraft(nextDraft);
    unsavedInput.writeInput(draftKey, nextDraft);
  }

  return { draft, changeText, removeDraft: () => unsavedInput.removeInput(draftKey) };
}

function createDraft(text: string): NoteDraft {
  return { id: createUuid(), text };
}
