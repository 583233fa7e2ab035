import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AdaptiveRow,
  Button,
  ConfirmSheet,
  useAnnouncement,
  useErrorMessage,
  useToast,
} from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ExtractRequest } from '@/services/api/types';
import { useUserStores } from '@/store';

import { useEnqueueMessage } from '../../hooks/useEnqueueMessage';
import { OutcomeCard } from './OutcomeCard';

interface RejectedMessageCardProps {
  request: ExtractRequest;
  errorCode: string;
}

export function RejectedMessageCard({
  request,
  errorCode,
}: RejectedMessageCardProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { outbox } = useUserStores();
  const { role } = useCircle();
  const { showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const enqueueMessage = useEnqueueMessage();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  useAnnouncement(t('notSent'));

  return (
    <OutcomeCard title={t('notSent')} warning={getErrorMessage(errorCode)}>
      <AdaptiveRow>
        {role !== 'viewer' && (
          <Button label={t('common:retry')} onPress={() => void enqueueMessage(request)} />
        )}
        <Button
          variant="secondary"
          label={t('common:delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </AdaptiveRow>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteWarning')}
          confirmLabel={t('deleteAction')}
          onConfirm={() => void outbox.removeItem(request.id).catch(showError)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </OutcomeCard>
  );
}
