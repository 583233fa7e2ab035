import { useMemo } from 'react';

import { useErrorMessage, useToast } from '@/components/ui';
import { createPublicClient } from '@/services/api/client';
import { createSession, requestVerificationCode } from '@/services/api/endpoints/auth';
import { getErrorCode } from '@/services/api/errors';
import type { SignInRequest } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store';

interface AuthRequests {
  signIn: (request: SignInRequest) => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  /** Wraps a form's submit function, so that a failure shows a toast that submits again. */
  addRetryToast: (submitForm: () => Promise<unknown>) => () => void;
}

export function useAuthRequests(): AuthRequests {
  const { apiUrl } = useServices();
  const sessionStore = useSessionStore();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const client = useMemo(() => createPublicClient(apiUrl), [apiUrl]);

  return {
    signIn: async (request) =>
      sessionStore.getState().saveSession(await createSession(client, request)),
    requestCode: (email) => requestVerificationCode(client, email),
    addRetryToast: (submitForm) =>
      function submitWithRetry() {
        toast.dismissError();
        submitForm().catch((error) =>
          toast.showErrorMessage(getErrorMessage(getErrorCode(error)), submitWithRetry)
        );
      },
  };
}
