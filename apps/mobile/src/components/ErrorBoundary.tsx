import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { Button, EmptyState, Screen } from './ui';

export function ErrorBoundary({
  onReset,
  children,
}: PropsWithChildren<{ onReset?: () => void }>): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return (
    <ReactErrorBoundary
      onError={(error) => crashReporter.reportError(error as Error)}
      onReset={onReset}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t('crashTitle')}
            message={t('crashMessage')}
          >
            <Button label={t('crashAction')} onPress={resetErrorBoundary} />
          </EmptyState>
        </Screen>
      )}
    >
      {children}
    </ReactErrorBoundary>
  );
}
