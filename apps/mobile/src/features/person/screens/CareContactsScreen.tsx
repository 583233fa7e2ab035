import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, Notice, Screen, ScreenHeader } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { ContactRow } from '../components/ContactRow';
import { ContactSheet } from '../components/ContactSheet';

const MAX_CONTACT_COUNT = 10;

export function CareContactsScreen(): ReactElement {
  const { t } = useTranslation('person', { keyPrefix: 'contacts' });
  const { careContacts, personName, role } = useCircle();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isOwner = role === 'owner';
  const addAction =
    careContacts.length < MAX_CONTACT_COUNT ? (
      <Button icon="plus" label={t('add')} onPress={() => setEditedIndex(careContacts.length)} />
    ) : (
      <Notice message={t('full', { count: MAX_CONTACT_COUNT })} />
    );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={personName} />}
      footer={isOwner && addAction}
    >
      {careContacts.length === 0 ? (
        <EmptyState
          icon="phone-outline"
          title={t('emptyTitle')}
          message={t(isOwner ? 'emptyOwnerMessage' : 'emptyMemberMessage')}
        />
      ) : (
        <ListCard>
          {careContacts.map((contact, index) => (
            <ContactRow
              key={index}
              contact={contact}
              onEdit={isOwner ? () => setEditedIndex(index) : undefined}
            />
          ))}
        </ListCard>
      )}
      {editedIndex !== null && (
        <ContactSheet index={editedIndex} onClose={() => setEditedIndex(null)} />
      )}
    </Screen>
  );
}
