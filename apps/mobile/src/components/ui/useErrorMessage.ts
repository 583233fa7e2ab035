import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

/** Returns a function from an error code to the user's wording, which never shows the code. */
export function useErrorMessage(): (errorCode: string) => string {
  const { t } = useTranslation('errors');
  const { network } = useServices();
  return useCallback(
    (errorCode) =>
      errorCode === 'network_error' && !network.getIsOnline()
        ? t('offline')
        : t(errorCode, { defaultValue: t('unknown_error') }),
    [t, network]
  );
}
