import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOutboxWaiting } from '@/store';

import type { Exchange } from '../thread';
import { ClosedCard } from './outcomes/ClosedCard';
import { ExpiredCard } from './outcomes/ExpiredCard';
import { FailedExtractionCard } from './outcomes/FailedExtractionCard';
import { OutcomeLine } from './outcomes/OutcomeLine';
import { QueuedNotice } from './outcomes/QueuedNotice';
import { RejectedMessageCard } from './outcomes/RejectedMessageCard';
import { RejectedSaveCard } from './outcomes/RejectedSaveCard';
import { UnsavedCard } from './outcomes/UnsavedCard';

/** What became of one of the user's messages, and what they can do next. */
export function ExchangeOutcome({ exchange }: { exchange: Exchange }): ReactElement | null {
  const { t } = useTranslation('chat');
  const isWaiting = useIsOutboxWaiting();
  const { request, status, storedMessage, isLastQueued } = exchange;
  const capturedCount = storedMessage?.review?.capturedCount ?? 0;

  switch (status.name) {
    case 'queued':
      return isWaiting ? (
        <QueuedNotice hasEmergencyAdvice={isLastQueued} />
      ) : (
        <OutcomeLine text={t('reading')} />
      );
    case 'extracting':
      return <OutcomeLine text={t('reading')} />;
    case 'rejected':
      return (
        <RejectedMessageCard key={request.id} request={request} errorCode={status.errorCode} />
      );
    case 'extractionFailed':
      return <FailedExtractionCard request={request} message={status.message} />;
    case 'nothingToReview':
      return null;
    case 'unsaved':
      return <UnsavedCard message={status.message} />;
    case 'expired':
      return <ExpiredCard request={request} capturedCount={capturedCount} />;
    case 'saveQueued':
      return isWaiting ? (
        <OutcomeLine icon="clock-outline" tone="warning" text={t('saveWaiting')} />
      ) : (
        <OutcomeLine text={t('saving')} />
      );
    case 'saveRejected':
      return <RejectedSaveCard saveId={status.saveId} errorCode={status.errorCode} />;
    case 'saved':
    case 'discarded':
      return <ClosedCard isSaved={status.name === 'saved'} capturedCount={capturedCount} />;
  }
}
