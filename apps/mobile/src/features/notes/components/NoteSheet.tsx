import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, TextField } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/services/api/limits';
import { size } from '@/theme';

import { useNoteDraft, type NoteDraft } from '../hooks/useNoteDraft';

interface NoteSheetProps {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  /** Text typed under this key is still there when the sheet opens again. */
  draftKey: string;
  isOptional?: boolean;
  /** Reports its own failure, and rejects so that the sheet stays open. */
  onSubmit: (draft: NoteDraft) => Promise<void>;
  onClose: () => void;
}

export function NoteSheet({
  title,
  label,
  hint,
  submitLabel,
  draftKey,
  isOptional = false,
  onSubmit,
  onClose,
}: NoteSheetProps): ReactElement {
  const { t } = useTranslation('notes');
  const { draft, changeText, removeDraft } = useNoteDraft(draftKey);
  const [isValidating, setIsValidating] = useState(false);
  const submission = useMutation({
    mutationFn: onSubmit,
    onSuccess: () => {
      removeDraft();
      onClose();
    },
  });

  function findError(): string | undefined {
    const { length } = draft.text.trim();
    if (length > MAX_NOTE_LENGTH) {
      return t('tooLong', { count: length - MAX_NOTE_LENGTH });
    }
    return length === 0 && !isOptional ? t('required') : undefined;
  }

  function submitDraft(): void {
    setIsValidating(true);
    if (!findError()) {
      submission.mutate(draft);
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <TextField
        multiline
        autoFocus={!isOptional}
        label={label}
        hint={hint}
        error={isValidating ? findError() : undefined}
        value={draft.text}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitDraft} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 2 * size.control, maxHeight: 4 * size.control },
});
