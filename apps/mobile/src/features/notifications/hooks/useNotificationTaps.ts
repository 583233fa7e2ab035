import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOpenCircle } from '@/features/circles';
import type { NotificationData } from '@/services/notifications/types';
import { useServices } from '@/services/ServicesContext';

/** Opens the entry that a tapped notification is about, or else its circle. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const openCircle = useOpenCircle();

  const handleTap = useEffectEvent(({ circleId, observationId }: NotificationData) => {
    if (circleId && observationId) {
      navigation.navigate('ObservationDetail', { circleId, observationId });
    } else if (circleId) {
      openCircle(circleId);
    }
  });
  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);
}
