import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { RootNavigation } from '@/navigation/types';
import type { CircleSummary } from '@/services/api/types';

import { TopicCard } from './TopicCard';

/** States what deleting the account means for a circle that the user owns. */
export function OwnedCircleCard({ circle }: { circle: CircleSummary }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const navigation = useNavigation<RootNavigation>();
  const { id: circleId, personName, memberCount } = circle;

  return memberCount > 1 ? (
    <TopicCard
      icon="account-key-outline"
      tone="warning"
      title={t('sharedCircle.title', { personName })}
      text={t('sharedCircle.text')}
    >
      <Button
        label={t('sharedCircle.action')}
        variant="secondary"
        onPress={() => navigation.popTo('CircleTabs', { circleId, screen: 'Circle' })}
      />
    </TopicCard>
  ) : (
    <TopicCard
      icon="notebook-remove-outline"
      tone="danger"
      title={t('unsharedCircle.title', { personName })}
      text={t('unsharedCircle.text')}
    >
      <Button
        label={t('unsharedCircle.action')}
        variant="secondary"
        onPress={() => navigation.navigate('VisitSummary', { circleId })}
      />
    </TopicCard>
  );
}
