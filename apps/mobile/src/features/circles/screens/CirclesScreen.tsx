import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';

import { CircleActions } from '../components/CircleActions';
import { CircleList } from '../components/CircleList';
import { SettingsButton } from '../components/SettingsButton';
import { useCircles } from '../hooks/useCircles';

export function CirclesScreen(): ReactElement {
  const { t } = useTranslation('circles');
  const circlesQuery = useCircles();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} action={<SettingsButton />} />}
      footer={<CircleActions />}
    >
      <QueryState query={circlesQuery}>
        {(circles) =>
          circles.length > 0 ? (
            <CircleList circles={circles} />
          ) : (
            <EmptyState
              icon="account-heart-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
