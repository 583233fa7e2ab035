import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useCallNumber } from '@/components/ui';
import { useServices } from '@/services/ServicesContext';

import { getEmergencyNumber } from '../emergencyNumbers';

interface EmergencyCallButtonProps {
  variant: 'danger' | 'secondary';
}

export function EmergencyCallButton({ variant }: EmergencyCallButtonProps): ReactElement {
  const { t } = useTranslation('chat');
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
