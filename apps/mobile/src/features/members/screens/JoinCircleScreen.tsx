import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  Text,
  useToast,
} from '@/components/ui';
import { useOpenCircle } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';
import { acceptInvite } from '@/services/api/endpoints/invites';
import { getErrorCode } from '@/services/api/errors';
import { invalidateCircle, useUserStores } from '@/store';

export function JoinCircleScreen({ route }: ScreenProps<'JoinCircle'>): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'join' });
  const { apiClient, queryClient } = useUserStores();
  const openCircle = useOpenCircle();
  const toast = useToast();
  const { control, handleSubmit, setError } = useForm({
    values: { code: route.params?.code ?? '' },
    resolver: zodResolver(z.object({ code: z.string().trim().min(1, t('codeRequired')) })),
  });
  const acceptance = useMutation({
    mutationFn: (code: string) => acceptInvite(apiClient, code),
    onSuccess: async ({ id, personName }) => {
      await invalidateCircle(queryClient, id);
      toast.showSuccess(t('success', { personName }));
      openCircle(id);
    },
    onError: (error) =>
      getErrorCode(error) === 'invite_invalid'
        ? setError('code', { message: t('codeInvalid') })
        : toast.showError(error),
  });
  const submitForm = handleSubmit(({ code }) => acceptance.mutate(code));

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button label={t('submit')} isLoading={acceptance.isPending} onPress={submitForm} />}
    >
      <Text color="textSecondary">{t('introduction')}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!route.params}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Notice message={t('codeHint')} />
    </Screen>
  );
}
