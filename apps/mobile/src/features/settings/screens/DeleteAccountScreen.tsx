import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useCircles } from '@/features/circles';

import { OwnedCircleCard } from '../components/OwnedCircleCard';
import { TopicCard } from '../components/TopicCard';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const circlesQuery = useCircles();
  const ownedCircles = circlesQuery.data?.filter(({ role }) => role === 'owner') ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryState query={circlesQuery}>
        {() => (
          <>
            {ownedCircles.map((circle) => (
              <OwnedCircleCard key={circle.id} circle={circle} />
            ))}
            <TopicCard
              icon="trash-can-outline"
              tone="danger"
              title={t('deleted.title')}
              text={t('deleted.text')}
            />
            <TopicCard
              icon="notebook-outline"
              tone="neutral"
              title={t('kept.title')}
              text={t('kept.text')}
            />
            <Button
              label={t('title')}
              variant="danger"
              isDisabled={ownedCircles.some(({ memberCount }) => memberCount > 1)}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </QueryState>
      {isConfirming && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage', { count: ownedCircles.length })}
          confirmLabel={t('confirm')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
