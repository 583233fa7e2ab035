import type { ReactElement } from 'react';

import { ProfileSetupScreen } from '@/features/auth';

import { Stack, useStackOptions } from './Stack';

export function ProfileSetupStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}
