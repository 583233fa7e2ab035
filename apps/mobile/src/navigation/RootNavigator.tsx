import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UserProvider, useSessionStore } from '@/store';

import { AuthStack } from './AuthStack';
import { InviteRedirect, usePendingInvite } from './inviteLinks';
import { ProfileSetupStack } from './ProfileSetupStack';
import { SignedInApp } from './SignedInApp';
import { ThemedContainer } from './ThemedContainer';

export function RootNavigator(): ReactElement {
  const user = useStore(useSessionStore(), ({ session }) => session?.user);
  const pendingInvite = usePendingInvite();

  if (!user) {
    return (
      <ThemedContainer>
        <AuthStack />
      </ThemedContainer>
    );
  }
  return (
    <UserProvider key={user.id} user={user}>
      {user.displayName ? (
        <ThemedContainer key="main">
          <SignedInApp />
          <InviteRedirect {...pendingInvite} />
        </ThemedContainer>
      ) : (
        <ThemedContainer key="profileSetup">
          <ProfileSetupStack />
        </ThemedContainer>
      )}
    </UserProvider>
  );
}
