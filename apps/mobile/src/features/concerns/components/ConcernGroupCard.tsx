import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useAuthorName } from '@/features/observations';
import type { ConcernGroup } from '@/services/api/types';
import { useCurrentUser } from '@/store';
import { spacing } from '@/theme';

import { ConcernActions } from './ConcernActions';
import { ConcernCard } from './ConcernCard';
import { ConcernHeader } from './ConcernHeader';

interface ConcernGroupCardProps {
  group: ConcernGroup;
  /** Adds the next step and the actions, which are otherwise on the entry's screen. */
  isExpanded: boolean;
}

export function ConcernGroupCard({ group, isExpanded }: ConcernGroupCardProps): ReactElement {
  const { t } = useTranslation('concerns');
  const navigation = useNavigation();
  const getAuthorName = useAuthorName();
  const { concern, concernIds, latestNote } = group;
  const { circleId, observationId } = concern;
  const isOpen = group.openCount > 0;
  const isAcknowledgedByUser = concern.acknowledgedById === useCurrentUser().id;
  const othersLabel =
    isOpen && concern.status === 'acknowledged'
      ? t('moreUnacknowledged', { count: group.openCount })
      : t('moreLikeThis', { count: concernIds.length - 1 });
  const openObservation = (): void =>
    navigation.navigate('ObservationDetail', { circleId, observationId });

  return (
    <ConcernCard header={<ConcernHeader concern={concern} onPress={openObservation} />}>
      {isExpanded && (
        <Text variant="detail" color="textSecondary">
          {concern.nextStep}
        </Text>
      )}
      {latestNote && (
        <Text variant="detail">
          {t('latestNote', { authorName: getAuthorName(latestNote), text: latestNote.text })}
        </Text>
      )}
      {(isExpanded || isAcknowledgedByUser) && (
        <ConcernActions concern={concern} concernIds={concernIds} canAcknowledge={isOpen} />
      )}
      {concernIds.length > 1 && (
        <Button
          variant="link"
          label={othersLabel}
          onPress={() => navigation.navigate('Concerns', { circleId })}
          style={styles.link}
        />
      )}
    </ConcernCard>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});
