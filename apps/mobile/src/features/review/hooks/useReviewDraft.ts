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
  /** Also stops storing changes: the server refuses a later save of these ids with other values. */
  removeDraft: () => void;
  /** Stores changes again, under the id by which a rejected save is reopened. */
  reopenDraft: () => void;
}

/** Holds a review's form, and writes each change to the phone under `draftName`. */
export function useReviewDraft(
  draftName: string,
  createDraft: () => ReviewDraft
): ReviewDraftStore {
  const { unsavedInput } = useUserStores();
  const circleId = useCircle().id;
  const getInputKey = (name: string): string => `${circleId}:${name}`;
  const [initialDraft] = useState(() =>
    mergeDrafts(createDraft(), unsavedInput.readInput<ReviewDraft>(getInputKey(draftName)))
  );
  const form = useRowsForm(initialDraft.rows, { isSaved: false });
  const shareMessageRef = useRef(initialDraft.shareMessage);
  const inputKeyRef = useRef<string | null>(getInputKey(draftName));

  function getDraft(): ReviewDraft {
    return { ...initialDraft, rows: form.getValues('rows'), shareMessage: shareMessageRef.current };
  }

  function storeDraft(): void {
    if (inputKeyRef.current) {
      unsavedInput.writeInput(inputKeyRef.current, getDraft());
    }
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
    removeDraft: () => {
      if (inputKeyRef.current) {
        unsavedInput.removeInput(inputKeyRef.current);
        inputKeyRef.current = null;
      }
    },
    reopenDraft: () => {
      inputKeyRef.current = getInputKey(initialDraft.saveId);
    },
  };
}
