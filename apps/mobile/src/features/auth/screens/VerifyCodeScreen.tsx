import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Screen,
  ScreenHeader,
  Text,
  useErrorMessage,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { getErrorCode } from '@/services/api/errors';

import { PasswordField } from '../components/PasswordField';
import { useAuthRequests } from '../hooks/useAuthRequests';
import { MIN_PASSWORD_LENGTH } from '../schemas';

const SIX_DIGITS = /^[\s-]*(\d[\s-]*){6}$/;
const FIELDS_BY_ERROR_CODE: Record<string, keyof FormValues | undefined> = {
  invalid_verification_code: 'verificationCode',
  password_too_common: 'password',
};

interface FormValues {
  verificationCode: string;
  password: string;
}

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { purpose, email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const { signIn, addRetryToast } = useAuthRequests();
  const getErrorMessage = useErrorMessage();
  const passwordRule = { count: MIN_PASSWORD_LENGTH };
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { verificationCode: '', password: '' },
    resolver: zodResolver(
      z.object({
        verificationCode: z.string().regex(SIX_DIGITS, t('codeInvalid')),
        password: z.string().min(MIN_PASSWORD_LENGTH, t('passwordTooShort', passwordRule)),
      })
    ),
  });
  const submitForm = addRetryToast(handleSubmit(verifyCode));

  async function verifyCode(values: FormValues): Promise<void> {
    try {
      await signIn({ email, ...values });
    } catch (error) {
      const errorCode = getErrorCode(error);
      const field = FIELDS_BY_ERROR_CODE[errorCode];
      if (!field) {
        throw error;
      }
      setError(field, { message: getErrorMessage(errorCode) }, { shouldFocus: true });
    }
  }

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
