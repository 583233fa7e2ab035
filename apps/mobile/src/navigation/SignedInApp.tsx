import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { usePreference } from '@/store';

import { BackgroundTasks } from './BackgroundTasks';
import { MainStack } from './MainStack';

/** After a screen crashes, sending and syncing go on, and the way back is the list of circles. */
export function SignedInApp(): ReactElement {
  const [, setLastCircleId] = usePreference('lastCircleId');
  return (
    <>
      <ErrorBoundary onReset={() => setLastCircleId(null)}>
        <MainStack />
      </ErrorBoundary>
      <BackgroundTasks />
    </>
  );
}
