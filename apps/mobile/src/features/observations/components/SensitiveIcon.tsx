import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui';

export function SensitiveIcon(): ReactElement {
  const { t } = useTranslation('observations');
  return (
    <View role="img" aria-label={t('sensitive')}>
      <Icon name="lock-outline" />
    </View>
  );
}
