import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Category } from '@/services/api/types';

type VerificationParams = { purpose: 'createAccount' | 'resetPassword'; email: string };

type AuthParamList = {
  SignIn: undefined;
  RequestCode: VerificationParams;
  VerifyCode: VerificationParams;
};

type AccountParamList = {
  ProfileSetup: undefined;
  Circles: undefined;
  CreateCircle: undefined;
  JoinCircle: { code: string } | undefined;
  Settings: undefined;
  Support: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type TabParamList = {
  Dashboard: undefined;
  Chat: undefined;
  Records: { category: Category } | undefined;
  Circle: undefined;
};

/** A screen with these parameters can call `useCircle`. */
export type CircleParams = { circleId: string };

type CircleParamList = {
  CircleTabs: CircleParams & Partial<NavigatorScreenParams<TabParamList>>;
  /** Without an id, the screen starts a manual entry. */
  Review: CircleParams & { messageId?: string; rejectedSaveId?: string };
  ObservationDetail: CircleParams & { observationId: string };
  EditObservation: CircleParams & { observationId: string };
  Photo: CircleParams & { observationId: string; attachmentId: string; canDelete: boolean };
  Concerns: CircleParams;
  ConcernDetail: CircleParams & { concernId: string };
  ActivitySummary: CircleParams;
  AboutPerson: CircleParams;
  EditPerson: CircleParams;
  VitalRanges: CircleParams;
  CareContacts: CircleParams;
  Medications: CircleParams;
  MedicationForm: CircleParams & { medicationId?: string };
  VisitSummary: CircleParams;
  Invite: CircleParams;
  InviteDetail: CircleParams & { inviteId: string };
  DeleteCircle: CircleParams;
  Member: CircleParams & { userId: string };
};

export type StackParamList = AuthParamList & AccountParamList & CircleParamList;

export type RootNavigation = NativeStackNavigationProp<StackParamList>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'CircleTabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
