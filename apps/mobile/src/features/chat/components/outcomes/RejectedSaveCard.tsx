import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useErrorMessage } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { OutcomeCard } from './OutcomeCard';

interface RejectedSaveCardProps {
  saveId: string;
  errorCode: string;
}

export function RejectedSaveCard({ saveId, errorCode }: RejectedSaveCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const circleId = useCircle().id;
  const getErrorMessage = useErrorMessage();
  return (
    <OutcomeCard title={t('notSavedYet')} warning={getErrorMessage(errorCode)}>
      <Button
        label={t('review')}
        onPress={() => navigation.navigate('Review', { circleId, rejectedSaveId: saveId })}
      />
    </OutcomeCard>
  );
}
