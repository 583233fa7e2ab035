import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AdaptiveRow, Button, Logo, Screen, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { useAuthRequests } from '../hooks/useAuthRequests';
import { createEmailSchema } from '../schemas';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { signIn, addRetryToast } = useAuthRequests();
  const { control, handleSubmit, getValues, setFocus, formState } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(
      z.object({ email: createEmailSchema(t), password: z.string().min(1, t('passwordRequired')) })
    ),
  });
  const submitForm = addRetryToast(handleSubmit(signIn));

  return (
    <Screen>
      <View style={styles.introduction}>
        <Logo size={72} />
        <Text role="heading" variant="display">
          {t('common:appName')}
        </Text>
        <Text color="textSecondary" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </View>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common:continue')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
        style={styles.submit}
      />
      <AdaptiveRow>
        {(['createAccount', 'resetPassword'] as const).map((purpose) => (
          <Button
            key={purpose}
            label={t(purpose)}
            variant="link"
            onPress={() =>
              navigation.navigate('RequestCode', { purpose, email: getValues('email') })
            }
          />
        ))}
      </AdaptiveRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  tagline: { textAlign: 'center' },
  submit: { marginTop: spacing.sm },
});
