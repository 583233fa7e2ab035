import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useSourceMessage } from '@/features/observations';
import { useUserStores } from '@/store';

import { createMessageDraft, getMessageSaveId } from '../reviewDraft';
import { RejectedSaveReview } from './RejectedSaveReview';
import { ReviewForm } from './ReviewForm';

export function MessageReview({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation('review');
  const { outbox } = useUserStores();
  const messageQuery = useSourceMessage(messageId);
  const message = messageQuery.data;
  const saveId = getMessageSaveId(messageId);
  // This is read once, so that the form stays while its own save is in the outbox.
  const [wasInOutbox] = useState(outbox.findItem(saveId) !== undefined);

  if (wasInOutbox) {
    return <RejectedSaveReview saveId={saveId} />;
  }
  return message ? (
    <ReviewForm
      draftName={saveId}
      createDraft={() => createMessageDraft(message)}
      message={message}
    />
  ) : (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryState query={messageQuery}>{() => null}</QueryState>
    </Screen>
  );
}
