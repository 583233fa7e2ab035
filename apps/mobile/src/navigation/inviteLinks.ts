import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const INVITE_LINK_PATTERN = /^kithnote:\/\/invite\/([\w-]+)/i;

interface PendingInvite {
  code: string | undefined;
  clearCode: () => void;
}

/** Holds the code of the latest invite link until the user is signed in and can use it. */
export function usePendingInvite(): PendingInvite {
  const [code, setCode] = useState<string>();

  useEffect(() => {
    const handleUrl = (url: string | null | undefined): void =>
      setCode(url?.match(INVITE_LINK_PATTERN)?.[1]);
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return { code, clearCode: () => setCode(undefined) };
}

export function InviteRedirect({ code, clearCode }: PendingInvite): null {
  const navigation = useNavigation();
  useEffect(() => {
    if (code) {
      navigation.navigate('JoinCircle', { code });
      clearCode();
    }
  }, [code, clearCode, navigation]);
  return null;
}
