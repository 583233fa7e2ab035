export { DisplayNameForm } from './components/DisplayNameForm';
export { useProfileSync, useUpdateProfile } from './hooks/useProfile';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { RequestCodeScreen } from './screens/RequestCodeScreen';
export { SignInScreen } from './screens/SignInScreen';
export { VerifyCodeScreen } from './screens/VerifyCodeScreen';
