import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Button } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { acknowledgeConcerns } from '@/services/api/endpoints/concerns';
import type { ConcernResponse } from '@/services/api/types';

import { ResolveSheet } from './ResolveSheet';

interface ConcernActionsProps {
  concern: ConcernResponse;
  /** The group that `concern` stands for. The actions apply to all of it. */
  concernIds?: string[];
  canAcknowledge?: boolean;
}

export function ConcernActions({
  concern,
  concernIds = [concern.id],
  canAcknowledge = concern.status === 'open',
}: ConcernActionsProps): ReactNode {
  const { t } = useTranslation('concerns');
  const { role } = useCircle();
  const acknowledgement = useCircleMutation(acknowledgeConcerns);
  // A concern that joins the group while the sheet is open must not be resolved unseen.
  const [idsToResolve, setIdsToResolve] = useState<string[] | null>(null);

  if (role === 'viewer') {
    return null;
  }
  return (
    <>
      <AdaptiveRow>
        {canAcknowledge && (
          <Button
            variant="secondary"
            label={t('acknowledge')}
            accessibilityLabel={t('acknowledgeLabel', { title: concern.title })}
            isLoading={acknowledgement.isPending}
            onPress={() => acknowledgement.mutate(concernIds)}
          />
        )}
        <Button
          variant="secondary"
          label={t('resolve')}
          accessibilityLabel={t('resolveLabel', { title: concern.title })}
          onPress={() => setIdsToResolve(concernIds)}
        />
      </AdaptiveRow>
      {idsToResolve && (
        <ResolveSheet concernIds={idsToResolve} onClose={() => setIdsToResolve(null)} />
      )}
    </>
  );
}
