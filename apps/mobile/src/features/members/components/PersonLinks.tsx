import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';

const LINKS = [
  { routeName: 'AboutPerson', icon: 'card-account-details-outline' },
  { routeName: 'Medications', icon: 'pill' },
  { routeName: 'VisitSummary', icon: 'file-chart-outline' },
] as const;

export function PersonLinks(): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'links' });
  const navigation = useNavigation();
  const { id: circleId, personName } = useCircle();
  return (
    <ListCard>
      {LINKS.map(({ routeName, icon }) => (
        <ListRow
          key={routeName}
          leading={<IconTile icon={icon} />}
          title={t(`${routeName}.title`, { personName })}
          subtitle={t(`${routeName}.subtitle`)}
          onPress={() => navigation.navigate(routeName, { circleId })}
        />
      ))}
    </ListCard>
  );
}
