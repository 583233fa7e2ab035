import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Button } from '@/components/ui';
import type { ExtractRequest, MessageResponse } from '@/services/api/types';

import { useEnqueueMessage } from '../../hooks/useEnqueueMessage';
import { useOpenReview } from '../../hooks/useOpenReview';
import { OutcomeCard } from './OutcomeCard';

interface FailedExtractionCardProps {
  request: ExtractRequest;
  message: MessageResponse;
}

export function FailedExtractionCard({
  request,
  message,
}: FailedExtractionCardProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const openReview = useOpenReview();
  const enqueueMessage = useEnqueueMessage();
  return (
    <OutcomeCard title={t('failedTitle')} warning={t('failedWarning')}>
      <AdaptiveRow weights={[2, 3]}>
        <Button label={t('common:retry')} onPress={() => void enqueueMessage(request)} />
        <Button variant="secondary" label={t('addByHand')} onPress={() => openReview(message)} />
      </AdaptiveRow>
    </OutcomeCard>
  );
}
