import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmergencyCallButton, ListCard, Notice, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ConcernResponse } from '@/services/api/types';

import { ContactRow } from './ContactRow';

interface CareContactsProps {
  concerns: ConcernResponse[];
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** Whom to call about `concerns`. Contacts are stored with the circle, so this works offline. */
export function CareContacts({ concerns, onNavigate }: CareContactsProps): ReactElement {
  const { t } = useTranslation('concerns', { keyPrefix: 'contacts' });
  const navigation = useNavigation();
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
          {careContacts.map((contact, index) => (
            <ContactRow key={index} contact={contact} />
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
