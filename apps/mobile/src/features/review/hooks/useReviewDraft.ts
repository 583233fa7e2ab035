import { useEffect, useRef, useState } from 'react';

import { useCircle } from '@/features/circles';
import { useUserStores } from '@/store';

import { mergeDrafts, type ReviewDraft } from '../reviewDraft';
import { useRowsForm, type RowsForm } from './useRowsForm';

export interface ReviewDraftStore {
  form: RowsForm;
  initialDraft: ReviewDraft;
  getDraft: () => ReviewDraft;
  setShareMessage: (shareMessage: boolean) => void;
  removeDraft: () => void;
}

/** Holds a review's form, and writes each change to the phone under `draftName`. */
export function useReviewDraft(
  draftName: string,
  createDraft: () => ReviewDraft
): ReviewDraftStore {
  const { unsavedInput } = useUserStores();
  const storageKey = `${useCircle().id}:${draftName}`;
  const [initialDraft] = useState(() =>
    mergeDrafts(createDraft(), unsavedInput.readInput<ReviewDraft>(storageKey))
  );
  const form = useRowsForm(initialDraft.rows, { isSaved: false });
  const shareMessageRef = useRef(initialDraft.shareMessage);

  function getDraft(): ReviewDraft {
    return { ...initialDraft, rows: form.getValues('rows'), shareMessage: shareMessageRef.current };
  }

  function storeDraft(): void {
    unsavedInput.writeInput(storageKey, getDraft());
  }

  useEffect(() => form.subscribe({ formState: { values: true }, callback: storeDraft }));
  // An implausible extracted value is flagged before the user tries to save it.
  useEffect(() => void form.trigger(), [form]);

  return {
    form,
    initialDraft,
    getDraft,
    setShareMessage: (shareMessage) => {
      shareMessageRef.current = shareMessage;
      storeDraft();
    },
    removeDraft: () => unsavedInput.removeInput(storageKey),
  };
}
