export { DisplayNameForm } from './components/DisplayNameForm';
export { EmailField } from './components/EmailField';
export { useDisplayNameForm } from './hooks/useDisplayNameForm';
export { useProfileSync, useUpdateProfile } from './hooks/useProfile';
export { createEmailSchema } from './schemas';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { RequestCodeScreen } from './screens/RequestCodeScreen';
export { SignInScreen } from './screens/SignInScreen';
export { VerifyCodeScreen } from './screens/VerifyCodeScreen';
