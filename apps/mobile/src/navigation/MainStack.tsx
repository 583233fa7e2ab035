import type { ReactElement } from 'react';

import {
  CircleProvider,
  CirclesScreen,
  CreateCircleScreen,
  EditPersonScreen,
} from '@/features/circles';
import { VisitSummaryScreen } from '@/features/exports';
import { MedicationFormScreen, MedicationsScreen } from '@/features/medications';
import { PhotoScreen } from '@/features/photos';
import { usePreference } from '@/store';

import { CircleTabs } from './CircleTabs';
import { Stack, useStackOptions } from './Stack';
import type { CircleParams } from './types';

export function MainStack(): ReactElement {
  const [lastCircleId] = usePreference('lastCircleId');
  return (
    <Stack.Navigator
      initialRouteName={lastCircleId ? 'CircleTabs' : 'Circles'}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="Circles" component={CirclesScreen} />
      <Stack.Screen name="CreateCircle" component={CreateCircleScreen} />
      <Stack.Group
        screenLayout={({ route, children }) => (
          <CircleProvider circleId={(route.params as CircleParams).circleId}>
            {children}
          </CircleProvider>
        )}
      >
        <Stack.Screen
          name="CircleTabs"
          component={CircleTabs}
          initialParams={{ circleId: lastCircleId ?? undefined }}
        />
        <Stack.Screen name="EditPerson" component={EditPersonScreen} />
        <Stack.Screen name="Medications" component={MedicationsScreen} />
        <Stack.Screen name="MedicationForm" component={MedicationFormScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="VisitSummary" component={VisitSummaryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
