import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ExtractRequest } from '@/services/api/types';

import { useEnqueueMessage } from '../../hooks/useEnqueueMessage';
import { OutcomeCard } from './OutcomeCard';

interface ExpiredCardProps {
  request: ExtractRequest;
  capturedCount: number;
}

export function ExpiredCard({ request, capturedCount }: ExpiredCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const enqueueMessage = useEnqueueMessage();
  return (
    <OutcomeCard title={t('captured', { count: capturedCount })} warning={t('expired')}>
      <Button
        variant="secondary"
        label={t('readAgain')}
        onPress={() => void enqueueMessage(request)}
      />
    </OutcomeCard>
  );
}
