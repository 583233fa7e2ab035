import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { UiProviders } from '@/components/UiProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/types';
import { SessionProvider } from '@/store';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <UiProviders services={services}>
      <ErrorBoundary>
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      </ErrorBoundary>
    </UiProviders>
  );
}
