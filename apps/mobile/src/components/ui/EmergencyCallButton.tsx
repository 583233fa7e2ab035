import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { Button } from './Button';
import { getEmergencyNumber } from './emergencyNumbers';
import { useCallNumber } from './useCallNumber';

interface EmergencyCallButtonProps {
  variant: 'danger' | 'secondary';
}

export function EmergencyCallButton({ variant }: EmergencyCallButtonProps): ReactElement {
  const { t } = useTranslation();
  const callNumber = useCallNumber();
  const phoneNumber = getEmergencyNumber(useServices().locale.countryCode);
  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('call', { phoneNumber })}
      onPress={() => callNumber(phoneNumber)}
    />
  );
}
