import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import { Button, FormTextField, Screen, ScreenHeader, UnsavedChangesGuard } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';
import { createInvite } from '@/services/api/endpoints/invites';

import { AccessFields, type Access } from '../components/AccessFields';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const emailSchema = z.email({
    pattern: z.regexes.unicodeEmail,
    error: useTranslation('auth').t('emailInvalid'),
  });
  const { id: circleId, personName } = useCircle();
  const [formId] = useState(() => createUuid());
  const [access, setAccess] = useState<Access>({ role: 'contributor', sensitiveAccess: false });
  const creation = useCircleMutation(createInvite);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .transform((text) => text.trim() || null)
          .pipe(emailSchema.nullable()),
      })
    ),
  });

  const submitForm = handleSubmit(({ email }) => {
    const fields = { ...access, email };
    // Equal fields give an equal id, so a retry after a lost response creates no second invite.
    const inviteId = deriveUuid(JSON.stringify(fields), formId);
    creation.mutate(
      { id: inviteId, ...fields },
      { onSuccess: () => navigation.replace('InviteDetail', { circleId, inviteId }) }
    );
  });

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('subtitle', { personName })} />}
      footer={<Button label={t('create')} isLoading={creation.isPending} onPress={submitForm} />}
    >
      <AccessFields value={access} onChange={setAccess} />
      <FormTextField
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        autoComplete="off"
      />
      <UnsavedChangesGuard isActive={formState.isDirty && !creation.isPending} />
    </Screen>
  );
}
