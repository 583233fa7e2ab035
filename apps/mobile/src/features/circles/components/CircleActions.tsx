import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function CircleActions({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();

  function openScreen(name: 'CreateCircle' | 'JoinCircle'): void {
    onNavigate?.();
    navigation.navigate(name);
  }

  return (
    <>
      <Button label={t('create')} icon="plus" onPress={() => openScreen('CreateCircle')} />
      <Button label={t('join')} variant="secondary" onPress={() => openScreen('JoinCircle')} />
    </>
  );
}
