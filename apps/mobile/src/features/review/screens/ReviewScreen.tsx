import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { MessageReview } from '../components/MessageReview';
import { RejectedSaveReview } from '../components/RejectedSaveReview';
import { ReviewForm } from '../components/ReviewForm';
import { createManualDraft } from '../reviewDraft';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { messageId, rejectedSaveId } = route.params;
  if (messageId) {
    return <MessageReview messageId={messageId} />;
  }
  if (rejectedSaveId) {
    return <RejectedSaveReview saveId={rejectedSaveId} />;
  }
  return <ReviewForm draftName="manualReview" createDraft={createManualDraft} />;
}
