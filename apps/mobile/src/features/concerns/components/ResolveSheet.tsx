import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, useToast } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { NoteSheet } from '@/features/notes';
import { resolveConcerns } from '@/services/api/endpoints/concerns';

import { useUnresolvedConcerns } from '../hooks/useConcerns';
import { ConcernHeader } from './ConcernHeader';

interface ResolveSheetProps {
  concernIds: string[];
  onClose: () => void;
}

export function ResolveSheet({ concernIds, onClose }: ResolveSheetProps): ReactElement {
  const { t } = useTranslation('concerns', { keyPrefix: 'resolution' });
  const { showSuccess } = useToast();
  const resolution = useCircleMutation(resolveConcerns);
  const concerns = useUnresolvedConcerns().data?.filter(({ id }) => concernIds.includes(id)) ?? [];

  async function submitResolution(note: string): Promise<void> {
    await resolution.mutateAsync({ concernIds, note });
    showSuccess(t('done'));
  }

  return (
    <NoteSheet
      isOptional
      title={t('title', { count: concernIds.length })}
      label={t('label')}
      hint={t('hint')}
      submitLabel={t('submit')}
      draftKey={`resolution:${concernIds[0]}`}
      onSubmit={({ text }) => submitResolution(text)}
      onClose={onClose}
    >
      {concerns.length > 1 && (
        <ListCard>
          {concerns.map((concern) => (
            <ConcernHeader key={concern.id} concern={concern} />
          ))}
        </ListCard>
      )}
    </NoteSheet>
  );
}
