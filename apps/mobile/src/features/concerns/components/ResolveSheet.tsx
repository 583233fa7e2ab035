import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { NoteSheet } from '@/features/notes';
import { resolveConcerns } from '@/services/api/endpoints/concerns';

interface ResolveSheetProps {
  concernIds: string[];
  onClose: () => void;
}

export function ResolveSheet({ concernIds, onClose }: ResolveSheetProps): ReactElement {
  const { t } = useTranslation('concerns', { keyPrefix: 'resolution' });
  const { showSuccess } = useToast();
  const resolution = useCircleMutation(resolveConcerns);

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
    />
  );
}
