import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen } from '@/components/ui';
import type { CircleSummary } from '@/services/api/types';
import { useRequiredContext } from '@/services/useRequiredContext';

import { useCircles } from '../hooks/useCircles';
import { useOpenCircle } from '../hooks/useOpenCircle';

const CircleContext = createContext<CircleSummary | null>(null);

/** Renders `children` only while the user is a member of `circleId`. */
export function CircleProvider({
  circleId,
  children,
}: PropsWithChildren<{ circleId: string }>): ReactElement {
  const circlesQuery = useCircles();
  const circle = circlesQuery.data?.find(({ id }) => id === circleId);
  if (circle) {
    return (
      <CircleContext key={circleId} value={circle}>
        {children}
      </CircleContext>
    );
  }
  return (
    <Screen>
      <QueryState query={circlesQuery}>{() => <CircleUnavailable />}</QueryState>
    </Screen>
  );
}

function CircleUnavailable(): ReactElement {
  const { t } = useTranslation('circles');
  const openCircle = useOpenCircle();
  return (
    <EmptyState icon="account-group-outline" title={t('unavailableTitle')}>
      <Button label={t('unavailableAction')} onPress={() => openCircle(null)} />
    </EmptyState>
  );
}

/** Returns the circle named by the current route's `circleId`. */
export function useCircle(): CircleSummary {
  return useRequiredContext(CircleContext, 'CircleContext');
}
