import type { ReactElement } from 'react';

import {
  CircleProvider,
  CirclesScreen,
  CreateCircleScreen,
  EditPersonScreen,
} from '@/features/circles';
import { ConcernDetailScreen, ConcernsScreen } from '@/features/concerns';
import { ActivitySummaryScreen } from '@/features/dashboard';
import { VisitSummaryScreen } from '@/features/exports';
import { MedicationFormScreen, MedicationsScreen } from '@/features/medications';
import { AboutPersonScreen, CareContactsScreen, VitalRangesScreen } from '@/features/person';
import { PhotoScreen } from '@/features/photos';
import { ObservationDetailScreen } from '@/features/records';
import { EditObservationScreen, ReviewScreen } from '@/features/review';
import {
  DeleteCircleScreen,
  InviteDetailScreen,
  InviteScreen,
  JoinCircleScreen,
  MemberScreen,
} from '@/features/members';
import {
  DeleteAccountScreen,
  PrivacyScreen,
  SettingsScreen,
  SupportScreen,
} from '@/features/settings';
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
      <Stack.Screen name="JoinCircle" component={JoinCircleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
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
        <Stack.Screen name="Concerns" component={ConcernsScreen} />
        <Stack.Screen name="ConcernDetail" component={ConcernDetailScreen} />
        <Stack.Screen name="ActivitySummary" component={ActivitySummaryScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ObservationDetail" component={ObservationDetailScreen} />
        <Stack.Screen name="EditObservation" component={EditObservationScreen} />
        <Stack.Screen name="EditPerson" component={EditPersonScreen} />
        <Stack.Screen name="Medications" component={MedicationsScreen} />
        <Stack.Screen name="MedicationForm" component={MedicationFormScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="AboutPerson" component={AboutPersonScreen} />
        <Stack.Screen name="CareContacts" component={CareContactsScreen} />
        <Stack.Screen name="VitalRanges" component={VitalRangesScreen} />
        <Stack.Screen name="VisitSummary" component={VisitSummaryScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="InviteDetail" component={InviteDetailScreen} />
        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="DeleteCircle" component={DeleteCircleScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
