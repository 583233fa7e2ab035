import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './toast/useToast';

const EXTENSION_PREFIX = /(ext(ension)?\.?|x|#)\s*(?=\d)/i;

/** Returns a function that opens the dialer, or shows the number on a device that cannot call. */
export function useCallNumber(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  return (phoneNumber) => {
    // A comma makes the dialer pause before an extension.
    const dialString = phoneNumber.replace(EXTENSION_PREFIX, ',').replace(/[^\d+,]/g, '');
    Linking.openURL(`tel:${dialString}`).catch(() =>
      showErrorMessage(t('cannotCall', { phoneNumber }))
    );
  };
}
