import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Screen, ScreenHeader, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { PasswordField } from '../components/PasswordField';
import { useAuthRequests } from '../hooks/useAuthRequests';
import { MIN_PASSWORD_LENGTH } from '../schemas';

const SIX_DIGITS = /^[\s-]*(\d[\s-]*){6}$/;

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { purpose, email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const { signIn, addRetryToast } = useAuthRequests();
  const passwordRule = { count: MIN_PASSWORD_LENGTH };
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { verificationCode: '', password: '' },
    resolver: zodResolver(
      z.object({
        verificationCode: z.string().regex(SIX_DIGITS, t('codeInvalid')),
        password: z.string().min(MIN_PASSWORD_LENGTH, t('passwordTooShort', passwordRule)),
      })
    ),
  });
  const submitForm = addRetryToast(handleSubmit((values) => signIn({ email, ...values })));

  return (
    <Screen
      header={<ScreenHeader title={t(purpose)} />}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{t('codeSent', { email })}</Text>
      <FormTextField
        control={control}
        name="verificationCode"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <PasswordField
        control={control}
        name="password"
        label={t('newPassword')}
        hint={t('newPasswordHint', passwordRule)}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <Button label={t('requestAnotherCode')} variant="link" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
