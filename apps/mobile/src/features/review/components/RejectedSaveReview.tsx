import { useState, type ReactElement } from 'react';

import { useUserStores } from '@/store';

import { createRejectedDraft } from '../reviewDraft';
import { ClosedReview } from './ClosedReview';
import { ReviewForm } from './ReviewForm';

/** A save that is merely queued stays closed, since the server may already have committed it. */
export function RejectedSaveReview({ saveId }: { saveId: string }): ReactElement {
  const [item] = useState(useUserStores().outbox.findItem(saveId));
  return item?.kind === 'save' && item.rejection ? (
    <ReviewForm draftName={saveId} createDraft={() => createRejectedDraft(item)} />
  ) : (
    <ClosedReview />
  );
}
