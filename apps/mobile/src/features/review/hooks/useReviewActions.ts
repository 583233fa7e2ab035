import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { isLikelyConcern } from '@/features/observations';
import { useUserStores, type OutboxRejection } from '@/store';

import { findErrorPath, getErrorMessageKey } from '../rejections';
import { buildSaveRequest } from '../reviewDraft';
import type { ReviewDraftStore } from './useReviewDraft';

// After this time the screen closes, and the outbox goes on sending.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;

interface ReviewActions {
  isPending: boolean;
  hasAttemptedSave: boolean;
  hasUnsentConcern: boolean;
  saveDraft: () => void;
  discardDraft: () => void;
}

export function useReviewActions({
  form,
  getDraft,
  removeDraft,
  reopenDraft,
}: ReviewDraftStore): ReviewActions {
  const { t } = useTranslation('review');
  const { outbox } = useUserStores();
  const { id: circleId, vitalRanges } = useCircle();
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [hasUnsentConcern, setHasUnsentConcern] = useState(false);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function showRejection({ code, fieldErrors }: OutboxRejection): void {
    for (const error of fieldErrors) {
      const message = t(getErrorMessageKey(error));
      form.setError(findErrorPath(getDraft().rows, error), { message });
    }
    toast.showErrorMessage(getErrorMessage(code));
  }

  async function saveDraft(): Promise<void> {
    const draft = getDraft();
    const body = buildSaveRequest(draft);
    await outbox.enqueue({ id: draft.saveId, circleId, kind: 'save', body });
    removeDraft();
    await outbox.waitForAttempt(draft.saveId, ACKNOWLEDGEMENT_TIMEOUT_MS);
    const unsentItem = outbox.findItem(draft.saveId);
    if (unsentItem?.rejection) {
      reopenDraft();
      showRejection(unsentItem.rejection);
    } else if (unsentItem && body.observations.some((row) => isLikelyConcern(row, vitalRanges))) {
      setHasUnsentConcern(true);
    } else {
      toast.showSuccess(unsentItem ? t('queued') : t('saved', { count: draft.rows.length }));
      closeScreen();
    }
  }

  async function discardDraft(): Promise<void> {
    const { saveId, messageId } = getDraft();
    await (messageId
      ? outbox.enqueue({ id: saveId, circleId, kind: 'discard', messageId })
      : outbox.removeItem(saveId));
    removeDraft();
    closeScreen();
  }

  const save = useMutation({ mutationFn: saveDraft, onError: toast.showError });
  const discard = useMutation({ mutationFn: discardDraft, onError: toast.showError });
  return {
    isPending: save.isPending || discard.isPending,
    hasAttemptedSave: !save.isIdle,
    hasUnsentConcern,
    saveDraft: () => save.mutate(),
    discardDraft: () => discard.mutate(),
  };
}
