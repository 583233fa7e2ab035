import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconTile, ListCard, ListRow, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { getToday } from '@/localization';
import type { ConcernGroup } from '@/services/api/types';
import { spacing } from '@/theme';

import { listExpandedGroups } from '../expandedGroups';
import { ConcernGroupCard } from './ConcernGroupCard';

/** The Dashboard's "Needs attention" section. */
export function OpenConcerns({ groups }: { groups: ConcernGroup[] }): ReactElement {
  const { t } = useTranslation('concerns');
  const navigation = useNavigation();
  const { id: circleId, timeZone } = useCircle();
  const expandedGroups = listExpandedGroups(groups, getToday(timeZone));
  const openList = (): void => navigation.navigate('Concerns', { circleId });

  if (groups.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="check-circle-outline" tone="primary" />}
          title={t('none')}
          subtitle={t('seePast')}
          onPress={openList}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('needsAttention')}
        action={
          <Button
            variant="link"
            label={t('seeAll')}
            accessibilityLabel={t('seeAllLabel')}
            onPress={openList}
            style={styles.link}
          />
        }
      />
      {groups.map((group) => (
        <ConcernGroupCard
          key={getGroupKey(group)}
          group={group}
          isExpanded={expandedGroups.includes(group)}
        />
      ))}
    </>
  );
}

function getGroupKey({ concern }: ConcernGroup): string {
  return [concern.rule, concern.itemCode, concern.title].join(':');
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md },
});
