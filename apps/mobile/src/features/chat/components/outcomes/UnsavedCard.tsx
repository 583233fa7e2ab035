import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { groupReadings } from '@/features/observations';
import type { MessageResponse } from '@/services/api/types';

import { useOpenReview } from '../../hooks/useOpenReview';
import { DraftChips } from './DraftChips';
import { OutcomeCard } from './OutcomeCard';

export function UnsavedCard({ message }: { message: MessageResponse }): ReactElement {
  const { t } = useTranslation('chat');
  const openReview = useOpenReview();
  const readings = groupReadings(message.review?.drafts ?? []);

  return (
    <OutcomeCard
      isHighlighted
      title={t('captured', { count: readings.length })}
      warning={t('notSavedYet')}
    >
      <DraftChips readings={readings} />
      <Button label={t('review')} onPress={() => openReview(message)} />
    </OutcomeCard>
  );
}
