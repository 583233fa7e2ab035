import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  Notice,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ContactRow } from '@/features/concerns';
import { MAX_CONTACT_COUNT } from '@/services/api/limits';

import { ContactSheet } from '../components/ContactSheet';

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
              action={
                isOwner && (
                  <IconButton
                    icon="pencil-outline"
                    accessibilityLabel={t('edit', { name: contact.name })}
                    onPress={() => setEditedIndex(index)}
                  />
                )
              }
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
