import { useNavigation } from '@react-navigation/native';

import { usePrimeMessage } from '@/features/observations';
import type { MessageResponse } from '@/services/api/types';

/** Returns a function that opens Review for `message` without a request, so offline too. */
export function useOpenReview(): (message: MessageResponse) => void {
  const navigation = useNavigation();
  const primeMessage = usePrimeMessage();
  return (message) => {
    primeMessage(message);
    navigation.navigate('Review', { circleId: message.circleId, messageId: message.id });
  };
}
