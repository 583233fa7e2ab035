import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmergencyCallButton,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  SectionHeading,
  useCallNumber,
} from '@/components/ui';
import { useCircle } from '@/features/circles';
import { joinDetails } from '@/localization';
import type { ConcernResponse } from '@/services/api/types';

interface CareContactsProps {
  concerns: ConcernResponse[];
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** Whom to call about `concerns`. The contacts are stored with the circle, so this works offline. */
export function CareContacts({ concerns, onNavigate }: CareContactsProps): ReactElement {
  const { t } = useTranslation('concerns', { keyPrefix: 'contacts' });
  const navigation = useNavigation();
  const callNumber = useCallNumber();
  const { id: circleId, careContacts, personName, role } = useCircle();
  const possibleEmergencies = concerns.filter(({ hasEmergencyAdvice }) => hasEmergencyAdvice);
  const isSevere = possibleEmergencies.some(({ severity }) => severity === 'severe');

  function openContactsEditor(): void {
    onNavigate?.();
    navigation.navigate('CareContacts', { circleId });
  }

  return (
    <>
      <SectionHeading title={t('title')} />
      {possibleEmergencies.length > 0 && (
        <EmergencyCallButton variant={isSevere ? 'danger' : 'secondary'} />
      )}
      {careContacts.length > 0 ? (
        <ListCard>
          {careContacts.map(({ name, relationship, phone }, index) => (
            <ListRow
              key={index}
              title={t('call', { name })}
              subtitle={joinDetails(relationship, phone)}
              leading={<IconTile icon="phone" tone="primary" />}
              onPress={() => callNumber(phone)}
            />
          ))}
        </ListCard>
      ) : (
        <Notice
          icon="phone-outline"
          message={t(role === 'owner' ? 'noneForOwner' : 'none', { personName })}
        >
          {role === 'owner' && (
            <Button variant="secondary" label={t('add')} onPress={openContactsEditor} />
          )}
        </Notice>
      )}
    </>
  );
}
