import type { ReactElement } from 'react';

import { RequestCodeScreen, SignInScreen, VerifyCodeScreen } from '@/features/auth';

import { Stack, useStackOptions } from './Stack';

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}
