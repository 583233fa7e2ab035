import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeading, useToast } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { createNote, type NoteTarget } from '@/services/api/endpoints/notes';

import { NoteList } from './NoteList';
import { NoteSheet, type NoteDraft } from './NoteSheet';

/** The notes on an observation or a concern. Every role may add one. */
export function NotesSection(target: NoteTarget): ReactElement {
  const { t } = useTranslation('notes');
  const { showSuccess } = useToast();
  const creation = useCircleMutation(createNote);
  const [isAdding, setIsAdding] = useState(false);
  const targetId = 'concernId' in target ? target.concernId : target.observationId;

  async function submitNote(draft: NoteDraft): Promise<void> {
    await creation.mutateAsync({ ...target, ...draft });
    showSuccess(t('saved'));
  }

  return (
    <>
      <SectionHeading title={t('title')} />
      <NoteList target={target} />
      <Button
        variant="secondary"
        icon="comment-plus-outline"
        label={t('add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <NoteSheet
          key={targetId}
          title={t('add')}
          label={t('label')}
          hint={t('hint')}
          submitLabel={t('submit')}
          draftKey={`note:${targetId}`}
          onSubmit={submitNote}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
