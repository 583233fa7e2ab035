import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, FormSheet, FormTextField } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { updateCareContacts } from '@/services/api/endpoints/carePlan';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/services/api/limits';
import type { CareContactOutput } from '@/services/api/types';

import { createContactSchema } from '../contactForm';

interface ContactSheetProps {
  /** The length of the list adds a contact. */
  index: number;
  onClose: () => void;
}

export function ContactSheet({ index, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  // A snapshot, so that retrying after a lost response cannot add or remove a second contact.
  const [contacts] = useState(useCircle().careContacts);
  const [isRemoving, setIsRemoving] = useState(false);
  const update = useCircleMutation(updateCareContacts);
  const contact = contacts[index];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '', phone: '', ...contact, relationship: contact?.relationship ?? '' },
    resolver: zodResolver(createContactSchema(t)),
  });

  function replaceContact(replacements: CareContactOutput[]): void {
    const careContacts = [
      ...contacts.slice(0, index),
      ...replacements,
      ...contacts.slice(index + 1),
    ];
    update.mutate({ careContacts }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t(contact ? 'contacts.editTitle' : 'contacts.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('contacts.phone')}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="relationship"
        label={t('contacts.relationship')}
        hint={t('contacts.relationshipHint')}
        maxLength={MAX_NAME_LENGTH}
      />
      <Button
        label={t('common:save')}
        isLoading={update.isPending}
        onPress={handleSubmit((fields) => replaceContact([fields]))}
      />
      {contact && (
        <Button
          variant="dangerLink"
          label={t('contacts.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {contact && isRemoving && (
        <ConfirmSheet
          title={t('contacts.removeTitle', { name: contact.name })}
          message={t('contacts.removeMessage', { phone: contact.phone })}
          confirmLabel={t('common:remove')}
          isLoading={update.isPending}
          onConfirm={() => replaceContact([])}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
