import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { BottomSheet, Button, TextField } from '@/components/ui';
import { useUnsavedInput } from '@/features/circles';
import { MAX_NOTE_LENGTH } from '@/services/api/limits';
import { size } from '@/theme';

/** `id` changes with `text`: a retry stores no duplicate, and an edited retry is not ignored. */
export interface NoteDraft {
  id: string;
  text: string;
}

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
  children,
}: PropsWithChildren<NoteSheetProps>): ReactElement {
  const { t } = useTranslation('notes');
  const draft = useUnsavedInput(draftKey, () => createDraft(''));
  const [isValidating, setIsValidating] = useState(false);
  const submission = useMutation({
    mutationFn: onSubmit,
    onSuccess: () => {
      draft.removeStoredValue();
      onClose();
    },
  });

  function findError(): string | undefined {
    const { length } = draft.value.text.trim();
    if (length > MAX_NOTE_LENGTH) {
      return t('tooLong', { count: length - MAX_NOTE_LENGTH });
    }
    return length === 0 && !isOptional ? t('required') : undefined;
  }

  function submitDraft(): void {
    setIsValidating(true);
    if (!findError()) {
      submission.mutate(draft.value);
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <TextField
        multiline
        autoFocus={!isOptional}
        label={label}
        hint={hint}
        error={isValidating ? findError() : undefined}
        value={draft.value.text}
        onChangeText={(text) => draft.changeValue(createDraft(text))}
        inputStyle={styles.input}
      />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitDraft} />
    </BottomSheet>
  );
}

function createDraft(text: string): NoteDraft {
  return { id: createUuid(), text };
}

const styles = StyleSheet.create({
  input: { minHeight: 2 * size.control, maxHeight: 4 * size.control },
});
