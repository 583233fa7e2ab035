import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeading } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { createNote, type NoteTarget } from '@/services/api/endpoints/notes';

import { NoteList } from './NoteList';
import { NoteSheet } from './NoteSheet';

/** The notes on an observation or a concern. Every role may add one. */
export function NotesSection(target: NoteTarget): ReactElement {
  const { t } = useTranslation('notes');
  const creation = useCircleMutation(createNote);
  const [isAdding, setIsAdding] = useState(false);
  const targetId = 'concernId' in target ? target.concernId : target.observationId;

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
          onSubmit={(draft) => creation.mutateAsync({ ...target, ...draft })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
