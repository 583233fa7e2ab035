import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListCard, ListRow, Notice, Screen, ScreenHeader } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';

import { PersonDetails } from '../components/PersonDetails';

const LINKS = [
  { routeName: 'CareContacts', textKey: 'contacts', icon: 'phone-outline' },
  { routeName: 'VitalRanges', textKey: 'ranges', icon: 'heart-pulse' },
] as const;

export function AboutPersonScreen({ navigation, route }: ScreenProps<'AboutPerson'>): ReactElement {
  const { t } = useTranslation('person');
  const circle = useCircle();

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={circle.personName} />}>
      <PersonDetails />
      {circle.role === 'owner' ? (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('editDetails')}
          onPress={() => navigation.navigate('EditPerson', route.params)}
        />
      ) : (
        <Notice message={t('ownerOnly')} />
      )}
      <ListCard>
        {LINKS.map(({ routeName, textKey, icon }) => (
          <ListRow
            key={routeName}
            title={t(`${textKey}.title`)}
            subtitle={t(`${textKey}.subtitle`)}
            leading={<IconTile icon={icon} tone="primary" />}
            onPress={() => navigation.navigate(routeName, route.params)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
