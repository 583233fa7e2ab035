import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      accessibilityLabel={t('settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
