import { useUpdateProfile } from '@/features/auth';
import type { UserResponse } from '@/services/api/types';
import { useCurrentUser } from '@/store';

type SettingName = 'glucoseUnit' | 'notifyConcerns' | 'notifyEntries' | 'unitSystem';

interface ProfileSetting<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Returns the props of a control that shows a change at once, and reverts if saving it fails. */
export function useProfileSetting<Name extends SettingName>(
  name: Name
): ProfileSetting<UserResponse[Name]> {
  const user = useCurrentUser();
  const update = useUpdateProfile();
  return {
    value: update.isPending ? (update.variables[name] as UserResponse[Name]) : user[name],
    onChange: (value) => update.mutate({ [name]: value }),
  };
}
