import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useSourceMessage } from '@/features/observations';
import type { MessageResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

import { createMessageDraft } from '../reviewDraft';
import { ClosedReview } from './ClosedReview';
import { RejectedSaveReview } from './RejectedSaveReview';
import { ReviewForm } from './ReviewForm';

export function MessageReview({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation('review');
  const messageQuery = useSourceMessage(messageId);
  return messageQuery.data ? (
    <LoadedMessageReview message={messageQuery.data} />
  ) : (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryState query={messageQuery}>{() => null}</QueryState>
    </Screen>
  );
}

// The state at opening decides what is shown, so that the form stays while its own save is sent.
function LoadedMessageReview({ message }: { message: MessageResponse }): ReactElement {
  const { outbox } = useUserStores();
  const [draft] = useState(() => createMessageDraft(message));
  const [isInOutbox] = useState(outbox.findItem(draft.saveId) !== undefined);
  const [isOpen] = useState(message.review?.status === 'open');

  if (isInOutbox) {
    return <RejectedSaveReview saveId={draft.saveId} />;
  }
  return isOpen ? (
    <ReviewForm draftName={draft.saveId} createDraft={() => draft} messageText={message.text} />
  ) : (
    <ClosedReview />
  );
}
