import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { NotificationsSection } from '../components/NotificationsSection';
import { ProfileSection } from '../components/ProfileSection';
import { SignOutButton } from '../components/SignOutButton';
import { UnitsSection } from '../components/UnitsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ProfileSection />
      <NotificationsSection />
      <UnitsSection />
      <SectionHeading title={t('about')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="lifebuoy" />}
          title={t('support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          leading={<IconTile icon="shield-lock-outline" />}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <SignOutButton />
      <Button
        label={t('deletion.title')}
        variant="dangerLink"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
