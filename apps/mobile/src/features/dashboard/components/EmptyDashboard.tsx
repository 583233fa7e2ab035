import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { useTabNavigation } from '../hooks/useTabNavigation';

export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useTabNavigation();
  const { personName, role } = useCircle();
  if (role === 'viewer') {
    return (
      <EmptyState
        icon="notebook-outline"
        title={t('viewerEmptyTitle')}
        message={t('viewerEmptyMessage', { personName })}
      />
    );
  }
  return (
    <EmptyState
      icon="hand-heart-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage', { personName })}
    >
      <Button
        label={t('emptyAction')}
        icon="chat-processing-outline"
        onPress={() => navigation.navigate('Chat')}
      />
    </EmptyState>
  );
}
