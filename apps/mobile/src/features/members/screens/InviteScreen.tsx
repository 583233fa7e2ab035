import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Screen, ScreenHeader, UnsavedChangesGuard } from '@/components/ui';
import { createEmailSchema, EmailField } from '@/features/auth';
import { useCircle, useCircleMutation } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';
import { createInvite } from '@/services/api/endpoints/invites';
import { useDerivedId } from '@/services/api/useDerivedId';

import { AccessFields, type Access } from '../components/AccessFields';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const emailSchema = createEmailSchema(useTranslation('auth').t);
  const { id: circleId, personName } = useCircle();
  const deriveId = useDerivedId();
  const [access, setAccess] = useState<Access>({ role: 'contributor', sensitiveAccess: false });
  const creation = useCircleMutation(createInvite);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .trim()
          .pipe(emailSchema.or(z.literal(''))),
      })
    ),
  });

  const submitForm = handleSubmit(({ email }) => {
    const fields = { ...access, email: email || null };
    const inviteId = deriveId(fields);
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
      <EmailField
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
